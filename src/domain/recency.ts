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
