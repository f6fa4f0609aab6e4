/** Valid records for tests. Each factory takes only the fields that a test is about. */
// Version 7 ids ascend, so records with the same date and `createdAt` sort in the order of their creation.
import { v7 as createId } from 'uuid';
import { createBillExpense } from '../../src/domain/billExpense';
import { computeSubtotal, computeTotal } from '../../src/domain/billTotals';
import type { BillDraft, DraftItem } from '../../src/domain/draft/billDraft';
import { convertDraftToBill } from '../../src/domain/draft/convertDraftToBill';
import {
  createEmptyDraft,
  createEmptyItem,
} from '../../src/domain/draft/createDraft';
import type { Bill, BillItem } from '../../src/domain/records/bill';
import { type Budget, getBudgetId } from '../../src/domain/records/budget';
import type { CustomCategory } from '../../src/domain/records/category';
import {
  type RecordEntry,
  SIGNED_OUT_OWNER_ID,
} from '../../src/domain/records/collections';
import type { Expense } from '../../src/domain/records/expense';
import type { Person } from '../../src/domain/records/person';
import { type Profile, PROFILE_ID } from '../../src/domain/records/profile';
import type { Repayment } from '../../src/domain/records/repayment';
import { computeShares } from '../../src/domain/split';

const DATE = '2027-01-08';

function buildMetadata(): Pick<
  Bill,
  'id' | 'ownerId' | 'updatedAt' | 'deleted' | 'syncState'
> {
  return {
    id: createId(),
    ownerId: SIGNED_OUT_OWNER_ID,
    updatedAt: 1,
    deleted: false,
    syncState: 'local',
  };
}

/** An item that `personIds` share with equal weights. */
export function buildItem(
  lineTotal: number,
  personIds: string[] = [],
  fields: Partial<BillItem> = {},
): BillItem {
  return {
    id: createId(),
    name: 'Pad thai',
    quantity: 1,
    unitPrice: lineTotal,
    lineTotal,
    assignments: personIds.map(personId => ({ personId, weight: 1 })),
    boundingBox: null,
    ...fields,
  };
}

/** By default THB 100.00, split equally and paid by Me. Totals and shares are computed. */
export function buildBill(fields: Partial<Bill> = {}): Bill {
  const bill: Bill = {
    ...convertDraftToBill(buildDraft(), 1),
    ...buildMetadata(),
    merchant: 'Baan Suan Kitchen',
    items: [buildItem(10000)],
    splitMode: 'equal',
    ...fields,
  };
  return {
    ...bill,
    subtotal: computeSubtotal(bill.items),
    total: computeTotal(bill),
    shares: computeShares(bill),
  };
}

/** A bill and its expense, as the app stores them. */
export function buildBillEntries(fields: Partial<Bill> = {}): RecordEntry[] {
  const bill = buildBill(fields);
  const { ownerId, updatedAt, syncState } = bill;
  return [
    { collection: 'bills', record: bill },
    {
      collection: 'expenses',
      record: { ...createBillExpense(bill), ownerId, updatedAt, syncState },
    },
  ];
}

export function buildPerson(fields: Partial<Person> = {}): Person {
  return {
    ...buildMetadata(),
    name: 'Ploy',
    colorIndex: 0,
    archived: false,
    ...fields,
  };
}

export function buildExpense(fields: Partial<Expense> = {}): Expense {
  return {
    ...buildMetadata(),
    createdAt: 1,
    billId: null,
    amount: 10000,
    currency: 'THB',
    categoryId: 'food',
    date: DATE,
    note: '',
    ...fields,
  };
}

export function buildExpenseEntry(fields: Partial<Expense> = {}): RecordEntry {
  return { collection: 'expenses', record: buildExpense(fields) };
}

export function buildRepayment(
  fields: Partial<Repayment> & { personId: string },
): Repayment {
  return {
    ...buildMetadata(),
    createdAt: 1,
    currency: 'THB',
    amount: 10000,
    direction: 'toMe',
    date: DATE,
    note: '',
    ...fields,
  };
}

export function buildBudget(fields: Partial<Budget> = {}): Budget {
  const budget = {
    ...buildMetadata(),
    categoryId: 'food',
    currency: 'THB',
    month: '2027-01',
    limit: 100000,
    ...fields,
  };
  return { ...budget, id: getBudgetId(budget) };
}

export function buildBudgetEntry(fields: Partial<Budget> = {}): RecordEntry {
  return { collection: 'budgets', record: buildBudget(fields) };
}

export function buildCategory(
  fields: Partial<CustomCategory> = {},
): CustomCategory {
  return {
    ...buildMetadata(),
    nameTh: 'Pets',
    nameEn: 'Pets',
    icon: 'paw-print',
    colorIndex: 10,
    builtIn: false,
    ...fields,
  };
}

export function buildDraftItem(
  lineTotalText: string,
  fields: Partial<DraftItem> = {},
): DraftItem {
  return { ...createEmptyItem(), lineTotalText, ...fields };
}

export function buildDraft(fields: Partial<BillDraft> = {}): BillDraft {
  return { ...createEmptyDraft(DATE, 'THB'), ...fields };
}

export function buildProfileEntry(fields: Partial<Profile> = {}): RecordEntry {
  return {
    collection: 'profiles',
    record: {
      ...buildMetadata(),
      id: PROFILE_ID,
      createdAt: 1,
      displayName: 'Mali',
      defaultCurrency: 'THB',
      language: 'en',
      budgetAlerts: true,
      monthlySummary: true,
      ...fields,
    },
  };
}
