/** Returns 0 for no values. */
export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / (values.length || 1);
}

/** Returns the upper of the two middle values for an even count, and 0 for no values. */
export function computeMedian(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Returns the first of `items` with the greatest value. `items` must not be empty. */
export function findMaxBy<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): Item {
  return items.reduce((best, item) =>
    getValue(item) > getValue(best) ? item : best,
  );
}
