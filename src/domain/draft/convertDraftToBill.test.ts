import { buildBill, buildItem } from '../../../tests/support/recordFactories';
import { convertDraftToBill } from './convertDraftToBill';
import { createDraftFromBill } from './createDraft';

const assignments = [
  { personId: 'me', weight: 1 },
  { personId: 'a', weight: 2 },
];

test.each([
  [
    'weights, order, payer and category',
    {
      items: [
        buildItem(9000, [], { assignments }),
        buildItem(1001, ['b', 'a']),
      ],
      splitMode: 'item',
      personIds: ['me', 'b', 'a'],
      payerPersonId: 'a',
      categoryId: 'travel',
    },
  ],
  ['a percentage', { serviceCharge: 1250, serviceChargeRate: 1250 }],
  ['included tax', { includedTax: 654, taxRate: 700 }],
  [
    'rounding and a printed total',
    { roundingAdjustment: -25, printedTotal: 9975 },
  ],
  [
    'a weighed item',
    { items: [buildItem(15000, [], { quantity: 1.25, unitPrice: 12000 })] },
  ],
  ['three decimals', { currency: 'KWD', tax: 1200 }],
])('editing only the merchant preserves %s', (_, fields) => {
  const bill = buildBill(fields);
  const draft = { ...createDraftFromBill(bill), merchant: 'Riverside Grill' };
  expect({ ...bill, ...convertDraftToBill(draft, bill.createdAt) }).toEqual({
    ...bill,
    merchant: 'Riverside Grill',
  });
});
