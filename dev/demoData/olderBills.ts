import { ME_PERSON_ID } from '../../src/domain/records/person';
import type { BillTemplate } from './billTemplate';
import {
  ARCHIVED_FRIENDS,
  FOREIGN_MERCHANTS,
  FRIENDS,
  LOCAL_MERCHANTS,
} from './catalog';
import type { Random } from './random';

/** Random records are older than the fixed, recent ones, and span 13 months. */
const MIN_AGE_IN_DAYS = 13;
const MAX_AGE_IN_DAYS = 395;
const ARCHIVE_AGE_IN_DAYS = 240;

/** Spreads `recordCount` records evenly over the history. */
export function computeAgeInDays(index: number, recordCount: number): number {
  return (
    MIN_AGE_IN_DAYS +
    Math.floor((index / recordCount) * (MAX_AGE_IN_DAYS - MIN_AGE_IN_DAYS))
  );
}

function generateBillTemplate(random: Random, ageInDays: number): BillTemplate {
  const isAbroad = random.pickInteger(1, 12) === 1;
  const merchant = random.pickElement(
    isAbroad
      ? Object.values(FOREIGN_MERCHANTS)
      : Object.values(LOCAL_MERCHANTS),
  );
  const friendIds = Object.keys(
    ageInDays > ARCHIVE_AGE_IN_DAYS
      ? { ...FRIENDS, ...ARCHIVED_FRIENDS }
      : FRIENDS,
  );
  const personIds = [
    ME_PERSON_ID,
    ...new Set(
      Array.from({ length: random.pickInteger(1, 4) }, () =>
        random.pickElement(friendIds),
      ),
    ),
  ];
  const orderCount = random.pickInteger(2, merchant.products.length);
  return {
    merchant,
    ageInDays,
    // Everyone shares the first product, so that nobody's share is zero.
    orders: Array.from({ length: orderCount }, (_, index) => ({
      quantity: random.pickInteger(1, 2),
      personIds: index === 0 ? personIds : [random.pickElement(personIds)],
    })),
    fields: {
      payerPersonId: random.pickElement([ME_PERSON_ID, ...personIds]),
      splitMode: random.pickElement(['item', 'equal']),
    },
  };
}

export function generateOlderBills(
  random: Random,
  billCount: number,
): BillTemplate[] {
  return Array.from({ length: billCount }, (_, index) =>
    generateBillTemplate(random, computeAgeInDays(index, billCount)),
  );
}
