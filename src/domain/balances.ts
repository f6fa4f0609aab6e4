import type { RecordChange } from './recordChanges';
import type { Bill } from './records/bill';
import { ME_PERSON_ID } from './records/person';
import type { Repayment } from './records/repayment';
import { getShareAmount } from './split';

/** A record that can change a friend's balance. */
export type HistoryRecord = Bill | Repayment;

/** A change in one friend's balance. Positive: the friend owes the user more. */
interface BalanceChange {
  personId: string;
  amount: number;
}

/** Positive: the friend owes the user. Negative: the user owes the friend. */
export interface Balance {
  currency: string;
  amount: number;
}

/** Each friend's non-zero balances, one a currency, by person id. */
export type BalancesByPerson = ReadonlyMap<string, Balance[]>;

/** Running sums by person id, then by currency. */
type AmountsByPerson = Map<string, Map<string, number>>;

/** The sums over all friends in one currency. Both are non-negative. */
interface BalanceTotal {
  currency: string;
  owedToMe: number;
  owedByMe: number;
}

/** Returns a bill's non-zero balance changes. A debt between two friends is none. */
export function getBillBalanceChanges({
  payerPersonId,
  shares,
}: Pick<Bill, 'payerPersonId' | 'shares'>): BalanceChange[] {
  if (payerPersonId === ME_PERSON_ID) {
    return shares.filter(
      ({ personId, amount }) => personId !== ME_PERSON_ID && amount > 0,
    );
  }
  const myShare = getShareAmount(shares, ME_PERSON_ID);
  return myShare > 0 ? [{ personId: payerPersonId, amount: -myShare }] : [];
}

export function getRepaymentBalanceChange({
  personId,
  amount,
  direction,
}: Pick<Repayment, 'personId' | 'amount' | 'direction'>): BalanceChange {
  return { personId, amount: direction === 'toMe' ? -amount : amount };
}

export function isRepayment(record: HistoryRecord): record is Repayment {
  return 'direction' in record;
}

export function getBalanceChanges(record: HistoryRecord): BalanceChange[] {
  return isRepayment(record)
    ? [getRepaymentBalanceChange(record)]
    : getBillBalanceChanges(record);
}

/** Returns what `record` adds to one friend's balance. */
export function getHistoryAmount(
  record: HistoryRecord,
  personId: string,
): number {
  const changes = getBalanceChanges(record);
  return changes.find(change => change.personId === personId)?.amount ?? 0;
}

export function updateBalances(
  balancesByPerson: BalancesByPerson,
  changes: RecordChange<HistoryRecord>[],
): BalancesByPerson {
  if (changes.length === 0) {
    return balancesByPerson;
  }
  const amounts: AmountsByPerson = new Map();
  for (const [personId, balances] of balancesByPerson) {
    for (const { currency, amount } of balances) {
      addAmount(amounts, personId, currency, amount);
    }
  }
  for (const { record, sign } of changes) {
    for (const { personId, amount } of getBalanceChanges(record)) {
      addAmount(amounts, personId, record.currency, sign * amount);
    }
  }
  return listBalances(amounts);
}

export function computeBalanceTotals(
  balancesByPerson: BalancesByPerson,
): BalanceTotal[] {
  const totals = new Map<string, BalanceTotal>();
  for (const { currency, amount } of [...balancesByPerson.values()].flat()) {
    const total = totals.get(currency) ?? {
      currency,
      owedToMe: 0,
      owedByMe: 0,
    };
    total[amount > 0 ? 'owedToMe' : 'owedByMe'] += Math.abs(amount);
    totals.set(currency, total);
  }
  return [...totals.values()].sort(compareCurrencies);
}

export function getBalanceAmount(
  balances: readonly Balance[],
  currency: string,
): number {
  return balances.find(balance => balance.currency === currency)?.amount ?? 0;
}

function addAmount(
  amountsByPerson: AmountsByPerson,
  personId: string,
  currency: string,
  amount: number,
): void {
  const amounts = amountsByPerson.get(personId);
  if (amounts === undefined) {
    amountsByPerson.set(personId, new Map([[currency, amount]]));
  } else {
    amounts.set(currency, (amounts.get(currency) ?? 0) + amount);
  }
}

/** Omits zero balances, and friends who have no other. */
function listBalances(amountsByPerson: AmountsByPerson): BalancesByPerson {
  const balancesByPerson = new Map<string, Balance[]>();
  for (const [personId, amounts] of amountsByPerson) {
    const balances = Array.from(amounts, ([currency, amount]) => ({
      currency,
      amount,
    }))
      .filter(balance => balance.amount !== 0)
      .sort(compareCurrencies);
    if (balances.length > 0) {
      balancesByPerson.set(personId, balances);
    }
  }
  return balancesByPerson;
}

function compareCurrencies(
  first: { currency: string },
  second: { currency: string },
): number {
  return first.currency < second.currency ? -1 : 1;
}
