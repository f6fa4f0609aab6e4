import { Map as ImmutableMap } from 'immutable';
import type {
  Collection,
  RecordByCollection,
} from '../../domain/records/collections';

/**
 * One collection's records by id, tombstones included, in no particular order.
 * A native `Map` would have to be copied by every save.
 */
export type RecordTable<C extends Collection> = ImmutableMap<
  string,
  RecordByCollection[C]
>;

export type RecordTables = { [C in Collection]: RecordTable<C> };

export const EMPTY_TABLES: RecordTables = {
  profiles: ImmutableMap(),
  people: ImmutableMap(),
  categories: ImmutableMap(),
  bills: ImmutableMap(),
  expenses: ImmutableMap(),
  budgets: ImmutableMap(),
  repayments: ImmutableMap(),
};

export function createRecordTable<C extends Collection>(
  records: RecordByCollection[C][],
): RecordTable<C> {
  return ImmutableMap<string, RecordByCollection[C]>().withMutations(table =>
    records.forEach(record => table.set(record.id, record)),
  );
}

/** Returns the records of `table` that are not deleted. */
export function listActiveRecords<T extends { deleted: boolean }>(
  table: ImmutableMap<string, T>,
): T[] {
  return table
    .valueSeq()
    .toArray()
    .filter(record => !record.deleted);
}
