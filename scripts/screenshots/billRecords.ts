import type { RecordEntry } from '../../src/domain/records/collections';
import {
  buildBillEntries,
  buildItem,
  buildPerson,
} from '../../tests/support/recordFactories';

export const LONG_NAME = 'น้ำผึ้งพระจันทร์ที่ญี่ปุ่น ศรีสวัสดิ์';
export const LONG_MERCHANT =
  'Nhà hàng Hải sản Biển Đông Đà Nẵng Riverside Terrace';

/** Long names, large amounts, a friend as payer, and balances of an archived and a deleted friend. */
export function buildEdgeCaseRecords(date: string): RecordEntry[] {
  const people = [
    { id: 'long', name: LONG_NAME },
    { id: 'archived', name: 'Ton', archived: true },
    { id: 'deleted', name: 'June', deleted: true },
    { id: 'no-share', name: 'Ben' },
  ].map((fields, colorIndex): RecordEntry => ({
    collection: 'people',
    record: buildPerson({ ...fields, colorIndex }),
  }));
  const beerAssignments = [
    { personId: 'me', weight: 2 },
    { personId: 'archived', weight: 1 },
  ];
  return [
    ...people,
    ...buildBillEntries({
      date,
      merchant: LONG_MERCHANT,
      currency: 'VND',
      splitMode: 'item',
      personIds: ['me', 'long', 'archived', 'no-share'],
      payerPersonId: 'long',
      items: [
        buildItem(999_000_000, ['me', 'long', 'archived'], {
          name: 'กุ้งแม่น้ำเผาตัวใหญ่พิเศษ น้ำจิ้มซีฟู้ด',
        }),
        buildItem(999_999, [], {
          name: '',
          quantity: 3,
          assignments: beerAssignments,
        }),
      ],
      includedTax: 74_074_074,
      taxRate: 800,
      photoKey: 'not-downloaded',
    }),
    ...buildBillEntries({
      date,
      merchant: '',
      personIds: ['me', 'long', 'deleted'],
    }),
    ...buildBillEntries({ date, currency: 'KWD', personIds: ['me', 'long'] }),
    ...buildBillEntries({ date, merchant: '7-Eleven' }),
  ];
}
