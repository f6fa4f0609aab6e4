import { updateBalances } from '../../src/domain/balances';
import { getMonth, parseLocalDate, shiftDate } from '../../src/domain/dates';
import type { Language } from '../../src/domain/language';
import { createAdditions } from '../../src/domain/recordChanges';
import type { Bill } from '../../src/domain/records/bill';
import type { RecordContent } from '../../src/domain/records/fields';
import type { Repayment } from '../../src/domain/records/repayment';
import type { Random } from './random';

const NOTES: Record<Language, string[]> = {
  en: ['Cash', 'PromptPay', ''],
  th: ['เงินสด', 'พร้อมเพย์', ''],
};

/** Settles each month's balances on the day after its last bill. `bills` must be newest first. */
export function generateRepayments(
  random: Random,
  bills: Bill[],
  language: Language,
): RecordContent<Repayment>[] {
  const months = new Set(bills.map(bill => getMonth(bill.date)));
  return [...months].flatMap(month => {
    const monthBills = bills.filter(bill => getMonth(bill.date) === month);
    const date = shiftDate(monthBills[0].date, 1);
    const balancesByPerson = updateBalances(
      new Map(),
      createAdditions(monthBills),
    );
    return [...balancesByPerson].flatMap(([personId, balances]) =>
      balances.map(({ currency, amount }): RecordContent<Repayment> => ({
        id: `demo-repayment-${month}-${personId}-${currency}`,
        deleted: false,
        createdAt: parseLocalDate(date).getTime(),
        personId,
        currency,
        amount: Math.abs(amount),
        direction: amount > 0 ? 'toMe' : 'fromMe',
        date,
        note: random.pickElement(NOTES[language]),
      })),
    );
  });
}
