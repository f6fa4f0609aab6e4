import { randomUUID } from 'node:crypto';
import * as limits from '../../../src/domain/limits';
import { FULL_RATE } from '../../../src/domain/records/bill';
import { PROFILE_ID } from '../../../src/domain/records/profile';
import {
  buildBill,
  buildBudget,
  buildCategory,
  buildExpense,
  buildItem,
  buildPerson,
  buildRepayment,
} from '../../support/recordFactories';

const FACTORY_BY_COLLECTION = {
  bills: buildBill,
  budgets: buildBudget,
  categories: buildCategory,
  expenses: buildExpense,
  people: buildPerson,
  repayments: fields => buildRepayment({ personId: randomUUID(), ...fields }),
  profiles: fields => ({
    id: PROFILE_ID,
    updatedAt: 1,
    deleted: false,
    syncState: 'local',
    createdAt: 1,
    displayName: 'Mali',
    defaultCurrency: 'THB',
    language: 'th',
    budgetAlerts: true,
    monthlySummary: false,
    ...fields,
  }),
};

export function buildEntry(collection, fields) {
  return { collection, record: FACTORY_BY_COLLECTION[collection](fields) };
}

/** Every list, text and amount is at its limit, and everyone shares every item. */
export function buildLargestBill(ownerId) {
  const personIds = Array.from({ length: limits.MAX_PERSON_COUNT }, () =>
    randomUUID(),
  );
  const items = Array.from({ length: limits.MAX_ITEM_COUNT }, () =>
    buildItem(limits.MAX_AMOUNT / limits.MAX_ITEM_COUNT, personIds, {
      name: 'ก'.repeat(limits.MAX_ITEM_NAME_LENGTH),
      quantity: limits.MAX_QUANTITY,
      boundingBox: { x: 0.1, y: 0.2, width: 0.3, height: 0.4 },
    }),
  );
  return buildEntry('bills', {
    ownerId,
    updatedAt: Number.MAX_SAFE_INTEGER,
    merchant: 'ก'.repeat(limits.MAX_MERCHANT_LENGTH),
    items,
    personIds,
    payerPersonId: personIds[0],
    splitMode: 'item',
    discountRate: FULL_RATE,
    serviceChargeRate: FULL_RATE,
    taxRate: FULL_RATE,
    printedTotal: limits.MAX_AMOUNT,
    photoKey: randomUUID(),
  });
}
