import type {
  Collection,
  RecordByCollection,
} from '../../domain/records/collections';

/** One collection's records by id, tombstones included. */
export type RecordTable<C extends Collection> = ReadonlyMap<
  string,
  RecordByCollection[C]
>;

export type RecordTables = { [C in Collection]: RecordTable<C> };

export function createRecordTable<C extends Collection>(
  records: RecordByCollection[C][],
): RecordTable<C> {
  return new Map(records.map(record => [record.id, record]));
}

/** Returns the records of `table` that are not deleted. */
export function listActiveRecords<T extends { deleted: boolean }>(
  table: ReadonlyMap<string, T>,
): T[] {
  return Array.from(table.values()).filter(record => !record.deleted);
}
