import { parseLocalDate, shiftDate } from '../../src/domain/dates';
import type { Language } from '../../src/domain/language';
import type { Expense } from '../../src/domain/records/expense';
import type { RecordContent } from '../../src/domain/records/fields';
import { PURCHASES } from './catalog';
import { computeAgeInDays } from './olderBills';
import type { Random } from './random';

const OLDER_EXPENSE_COUNT = 150;

const RECENT_PURCHASES = [
  { ...PURCHASES.taxi, ageInDays: 0 },
  { ...PURCHASES.lunch, ageInDays: 0 },
  { ...PURCHASES.train, ageInDays: 1 },
  { ...PURCHASES.dinner, ageInDays: 2 },
  { ...PURCHASES.market, ageInDays: 5 },
  { ...PURCHASES.dinner, ageInDays: 7 },
  { ...PURCHASES.shirt, ageInDays: 9 },
];

export function generateManualExpenses(
  random: Random,
  today: string,
  language: Language,
): RecordContent<Expense>[] {
  const olderPurchases = Array.from(
    { length: OLDER_EXPENSE_COUNT },
    (_, index) => ({
      ...random.pickElement(Object.values(PURCHASES)),
      ageInDays: computeAgeInDays(index, OLDER_EXPENSE_COUNT),
    }),
  );
  return [...RECENT_PURCHASES, ...olderPurchases].map((purchase, index) => {
    const date = shiftDate(today, -purchase.ageInDays);
    return {
      id: `demo-expense-${index}`,
      deleted: false,
      createdAt: parseLocalDate(date).getTime(),
      billId: null,
      amount: purchase.price * 100,
      currency: 'THB',
      categoryId: purchase.categoryId,
      date,
      note: purchase[language],
    };
  });
}
