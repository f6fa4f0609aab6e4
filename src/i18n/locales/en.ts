import account from './en/account.json';
import bills from './en/bills.json';
import budgets from './en/budgets.json';
import categories from './en/categories.json';
import common from './en/common.json';
import feedback from './en/feedback.json';
import friends from './en/friends.json';
import home from './en/home.json';
import notifications from './en/notifications.json';
import premium from './en/premium.json';
import review from './en/review.json';
import scan from './en/scan.json';
import settings from './en/settings.json';
import signIn from './en/signIn.json';
import spending from './en/spending.json';
import split from './en/split.json';

export const en = {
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
