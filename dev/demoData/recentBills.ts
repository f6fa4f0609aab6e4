import { ME_PERSON_ID as ME } from '../../src/domain/records/person';
import type { BillTemplate } from './billTemplate';
import { FOREIGN_MERCHANTS, LOCAL_MERCHANTS } from './catalog';

/** `applyDeviceSetup` stores the camera's sample receipt under this key. */
export const SAMPLE_PHOTO_KEY = 'sample-receipt';

/** The same for every seed, so that a scenario can open them by name. */
export const RECENT_BILLS: BillTemplate[] = [
  {
    merchant: LOCAL_MERCHANTS.kitchen,
    ageInDays: 0,
    orders: [
      { quantity: 1, personIds: [ME, 'ploy', 'nat', 'ben'] },
      { quantity: 2, personIds: ['ploy', 'nat'] },
      { quantity: 1, personIds: [ME] },
      { quantity: 3, personIds: [ME, 'nat', 'ben'] },
      { quantity: 1, personIds: ['ploy', 'ben'] },
    ],
    fields: {
      source: 'scan',
      photoKey: SAMPLE_PHOTO_KEY,
      discount: { unit: 'amount', text: '20' },
      printedTotalText: '1177',
    },
  },
  {
    merchant: LOCAL_MERCHANTS.coffee,
    ageInDays: 1,
    orders: [
      { quantity: 1, personIds: [ME] },
      { quantity: 1, personIds: ['fah'] },
    ],
    fields: { payerPersonId: 'fah' },
  },
  {
    merchant: LOCAL_MERCHANTS.market,
    ageInDays: 3,
    orders: LOCAL_MERCHANTS.market.products.map(() => ({
      quantity: 1,
      personIds: [ME, 'ploy'],
    })),
    fields: { splitMode: 'equal' },
  },
  {
    merchant: LOCAL_MERCHANTS.cinema,
    ageInDays: 4,
    orders: [
      { quantity: 3, personIds: [ME, 'nat', 'ben'] },
      { quantity: 1, personIds: [ME, 'nat', 'ben'] },
    ],
    fields: { splitMode: 'equal' },
  },
  {
    merchant: FOREIGN_MERCHANTS.ramen,
    ageInDays: 10,
    orders: [
      { quantity: 2, personIds: [ME, 'nat'] },
      { quantity: 3, personIds: [ME, 'nat'] },
    ],
    fields: { payerPersonId: 'nat' },
  },
  {
    merchant: FOREIGN_MERCHANTS.taxi,
    ageInDays: 12,
    orders: [
      { quantity: 1, personIds: [ME, 'ploy'] },
      { quantity: 1, personIds: [ME, 'ploy'] },
    ],
    fields: { splitMode: 'equal' },
  },
];
