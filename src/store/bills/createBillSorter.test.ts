import fc from 'fast-check';
import { compareByRecency } from '../../domain/recency';
import { listActiveRecords } from '../records/recordTables';
import { createBillSorter } from './createBillSorter';

test('the order equals a full sort after any sequence of saves and deletions', () => {
  const edit = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
    date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02'),
    deleted: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fc.array(edit)), commits => {
      const sortBills = createBillSorter();
      let table = new Map();
      let createdAt = 0;
      for (const edits of commits) {
        table = new Map(table);
        for (const fields of edits) {
          table.set(fields.id, { ...fields, createdAt: createdAt++ });
        }
        expect(sortBills(table)).toEqual(
          listActiveRecords(table).sort(compareByRecency),
        );
      }
    }),
    { seed: 20270108 },
  );
});

test("another account's table retains no earlier bill", () => {
  const sortBills = createBillSorter();
  sortBills(new Map([['a', { id: 'a', date: '2027-01-01', createdAt: 1 }]]));
  expect(sortBills(new Map())).toEqual([]);
});
