/** Updates of values that derive from many records. They read only the records that changed. */
import { type DatedRecord, findSortedIndex } from './recency';

/** An edit is two changes: the old version removed, and the new one added. */
export interface RecordChange<T> {
  record: T;
  /** 1 if `record` is added, -1 if it is removed. */
  sign: 1 | -1;
}

/** Newest-first lists by key. A key without records is absent. */
export type RecordGroups<T> = ReadonlyMap<string, readonly T[]>;

/** Numbers of records by key. A key without records is absent. */
export type RecordCounts = ReadonlyMap<string, number>;

export function createAdditions<T>(records: readonly T[]): RecordChange<T>[] {
  return records.map(record => ({ record, sign: 1 }));
}

/**
 * Returns a copy of `values` in which `updateValue` has received the changes
 * under each affected key. A result of null deletes the key.
 */
export function updateByKey<T, Value>(
  values: ReadonlyMap<string, Value>,
  changes: RecordChange<T>[],
  getKeys: (record: T) => string[],
  updateValue: (
    value: Value | undefined,
    keyChanges: RecordChange<T>[],
  ) => Value | null,
): ReadonlyMap<string, Value> {
  if (changes.length === 0) {
    return values;
  }
  const nextValues = new Map(values);
  for (const [key, keyChanges] of groupChanges(changes, getKeys)) {
    const value = updateValue(values.get(key), keyChanges);
    if (value === null) {
      nextValues.delete(key);
    } else {
      nextValues.set(key, value);
    }
  }
  return nextValues;
}

export function updateCounts<T>(
  counts: RecordCounts,
  changes: RecordChange<T>[],
  getKeys: (record: T) => string[],
): RecordCounts {
  return updateByKey(counts, changes, getKeys, (count = 0, keyChanges) => {
    const nextCount = updateSum(count, keyChanges, () => 1);
    return nextCount > 0 ? nextCount : null;
  });
}

/** `changes` must be newest first. */
export function updateGroups<T extends DatedRecord>(
  groups: RecordGroups<T>,
  changes: RecordChange<T>[],
  getKeys: (record: T) => string[],
): RecordGroups<T> {
  return updateByKey(groups, changes, getKeys, (records = [], keyChanges) => {
    const nextRecords = updateSortedList(records, keyChanges);
    return nextRecords.length > 0 ? nextRecords : null;
  });
}

/** `records`, `changes` and the result are newest first. */
export function updateSortedList<T extends DatedRecord>(
  records: readonly T[],
  changes: RecordChange<T>[],
): T[] {
  if (records.length === 0) {
    return changes.map(change => change.record);
  }
  const nextRecords: T[] = [];
  let index = 0;
  for (const { record, sign } of changes) {
    const changeIndex = findSortedIndex(records, record);
    while (index < changeIndex) {
      nextRecords.push(records[index++]);
    }
    if (sign > 0) {
      nextRecords.push(record);
    } else {
      index++;
    }
  }
  return nextRecords.concat(records.slice(index));
}

export function updateSum<T>(
  sum: number,
  changes: RecordChange<T>[],
  getTerm: (record: T) => number,
): number {
  return changes.reduce(
    (nextSum, { record, sign }) => nextSum + sign * getTerm(record),
    sum,
  );
}

/** A key that `getKeys` repeats receives the change once. */
function groupChanges<T>(
  changes: RecordChange<T>[],
  getKeys: (record: T) => string[],
): Map<string, RecordChange<T>[]> {
  const changesByKey = new Map<string, RecordChange<T>[]>();
  for (const change of changes) {
    for (const key of getKeys(change.record)) {
      const keyChanges = changesByKey.get(key);
      if (keyChanges === undefined) {
        changesByKey.set(key, [change]);
      } else if (keyChanges[keyChanges.length - 1] !== change) {
        keyChanges.push(change);
      }
    }
  }
  return changesByKey;
}
