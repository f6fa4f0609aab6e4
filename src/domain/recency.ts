export interface DatedRecord {
  id: string;
  date: string;
  createdAt: number;
}

/**
 * Orders records from the newest date, and within a date from the last one
 * entered. The `id` breaks a tie, so that a binary search finds each record.
 */
export function compareByRecency(
  first: DatedRecord,
  second: DatedRecord,
): number {
  return (
    compareStrings(second.date, first.date) ||
    second.createdAt - first.createdAt ||
    compareStrings(first.id, second.id)
  );
}

/** Returns one group a date, all newest first. Sorting each date apart takes far fewer comparisons than one sort. */
export function groupByDate<T>(
  elements: readonly T[],
  getRecord: (element: T) => DatedRecord,
): T[][] {
  const elementsByDate = new Map<string, T[]>();
  for (const element of elements) {
    const { date } = getRecord(element);
    const group = elementsByDate.get(date) ?? [];
    group.push(element);
    elementsByDate.set(date, group);
  }
  const compareElements = (first: T, second: T): number =>
    compareByRecency(getRecord(first), getRecord(second));
  return Array.from(elementsByDate.values(), group =>
    group.sort(compareElements),
  ).sort((first, second) => compareElements(first[0], second[0]));
}

/** Returns the index that `record` has, or would have, in the newest-first `records`. */
export function findSortedIndex(
  records: readonly DatedRecord[],
  record: DatedRecord,
): number {
  let startIndex = 0;
  let endIndex = records.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compareByRecency(records[middleIndex], record) < 0) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}

function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
