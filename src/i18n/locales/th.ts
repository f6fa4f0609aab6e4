import account from './th/account.json';
import bills from './th/bills.json';
import budgets from './th/budgets.json';
import categories from './th/categories.json';
import common from './th/common.json';
import feedback from './th/feedback.json';
import friends from './th/friends.json';
import home from './th/home.json';
import notifications from './th/notifications.json';
import premium from './th/premium.json';
import review from './th/review.json';
import scan from './th/scan.json';
import settings from './th/settings.json';
import signIn from './th/signIn.json';
import spending from './th/spending.json';
import split from './th/split.json';

export const th = {
  account,
  bills,
  budgets,
  categories,
  common,
  feedback,
  friends,
  home,
  notifications,
  premium,
  review,
  scan,
  settings,
  signIn,
  spending,
  split,
};
