interface DatedRecord {
  date: string;
  createdAt: number;
}

/** Orders records from the newest date, and within a date from the last one entered. */
export function compareByRecency(
  first: DatedRecord,
  second: DatedRecord,
): number {
  if (first.date === second.date) {
    return second.createdAt - first.createdAt;
  }
  return first.date < second.date ? 1 : -1;
}

/** Merges two lists that are each newest first, in linear time. */
export function mergeByRecency<
  First extends DatedRecord,
  Second extends DatedRecord,
>(first: readonly First[], second: readonly Second[]): (First | Second)[] {
  const merged: (First | Second)[] = [];
  let secondIndex = 0;
  for (const record of first) {
    while (
      secondIndex < second.length &&
      compareByRecency(second[secondIndex], record) < 0
    ) {
      merged.push(second[secondIndex++]);
    }
    merged.push(record);
  }
  return merged.concat(second.slice(secondIndex));
}
