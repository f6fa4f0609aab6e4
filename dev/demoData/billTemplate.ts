import { parseLocalDate, shiftDate } from '../../src/domain/dates';
import type { BillDraft } from '../../src/domain/draft/billDraft';
import { convertDraftToBill } from '../../src/domain/draft/convertDraftToBill';
import {
  createEmptyDraft,
  createEmptyItem,
} from '../../src/domain/draft/createDraft';
import type { Language } from '../../src/domain/language';
import type { Bill } from '../../src/domain/records/bill';
import type { RecordContent } from '../../src/domain/records/fields';
import { ME_PERSON_ID } from '../../src/domain/records/person';
import type { Merchant } from './catalog';

export interface BillTemplate {
  merchant: Merchant;
  ageInDays: number;
  /** The order of the merchant's product at the same index. */
  orders: { quantity: number; personIds: string[] }[];
  fields?: Partial<BillDraft>;
}

const CHARGE_FIELDS: Record<Merchant['charges'], Partial<BillDraft>> = {
  added: {
    serviceCharge: { unit: 'percent', text: '10' },
    tax: { unit: 'percent', text: '7' },
  },
  included: { tax: { unit: 'percent', text: '7' }, isTaxIncluded: true },
  none: {},
};

/** Fills in a draft as a user would, so that the app's own code computes the totals and shares. */
export function createBillFromTemplate(
  { merchant, ageInDays, orders, fields }: BillTemplate,
  id: string,
  today: string,
  language: Language,
): RecordContent<Bill> {
  const date = shiftDate(today, -ageInDays);
  const draft: BillDraft = {
    ...createEmptyDraft(date, merchant.currency),
    ...CHARGE_FIELDS[merchant.charges],
    id,
    merchant: merchant.name[language],
    categoryId: merchant.categoryId,
    personIds: [
      ...new Set([ME_PERSON_ID, ...orders.flatMap(order => order.personIds)]),
    ],
    items: orders.map(({ quantity, personIds }, index) => ({
      ...createEmptyItem(),
      id: `${id}-item-${index}`,
      name: merchant.products[index][language],
      quantityText: String(quantity),
      unitPriceText: String(merchant.products[index].price),
      lineTotalText: String(merchant.products[index].price * quantity),
      assignments: personIds.map(personId => ({ personId, weight: 1 })),
    })),
    ...fields,
  };
  return convertDraftToBill(draft, parseLocalDate(date).getTime());
}
