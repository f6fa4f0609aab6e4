import { MAX_WEIGHT } from '../../domain/limits';
import type { Assignment, Bill, SplitMode } from '../../domain/records/bill';

export interface PersonReplacement {
  oldId: string;
  newId: string;
}

/** The fields that name people, which a bill and a draft share. */
interface Split {
  items: { assignments: Assignment[] }[];
  personIds: string[];
  payerPersonId: string;
  splitMode: SplitMode;
}

/** Replaces a person in a saved bill. Shares are added up, never recomputed, so no balance changes. */
export function replacePersonInBill(
  bill: Bill,
  replacement: PersonReplacement,
): Bill {
  const amounts = sumByPerson(
    bill.shares.map(({ personId, amount }) => [personId, amount]),
    replacement,
  );
  return {
    ...replacePersonInSplit(bill, replacement),
    shares: amounts.map(([personId, amount]) => ({ personId, amount })),
  };
}

/**
 * Where both people are in `split`, the remaining one takes both parts. An equal
 * split cannot express that, so it becomes a split by item with the same ratios.
 */
export function replacePersonInSplit<T extends Split>(
  split: T,
  replacement: PersonReplacement,
): T {
  const personIds = [
    ...new Set(split.personIds.map(id => replaceId(id, replacement))),
  ];
  const needsWeights =
    split.splitMode === 'equal' && personIds.length < split.personIds.length;
  const equalAssignments = split.personIds.map(personId => ({
    personId,
    weight: 1,
  }));
  return {
    ...split,
    personIds,
    payerPersonId: replaceId(split.payerPersonId, replacement),
    splitMode: needsWeights ? 'item' : split.splitMode,
    items: split.items.map(item => ({
      ...item,
      assignments: replaceAssignments(
        needsWeights ? equalAssignments : item.assignments,
        replacement,
      ),
    })),
  };
}

function replaceAssignments(
  assignments: Assignment[],
  replacement: PersonReplacement,
): Assignment[] {
  return sumByPerson(
    assignments.map(({ personId, weight }) => [personId, weight]),
    replacement,
  ).map(([personId, weight]) => ({
    personId,
    weight: Math.min(weight, MAX_WEIGHT),
  }));
}

function sumByPerson(
  values: [personId: string, value: number][],
  replacement: PersonReplacement,
): [personId: string, sum: number][] {
  const sums = new Map<string, number>();
  for (const [personId, value] of values) {
    const id = replaceId(personId, replacement);
    sums.set(id, (sums.get(id) ?? 0) + value);
  }
  return Array.from(sums);
}

function replaceId(id: string, { oldId, newId }: PersonReplacement): string {
  return id === oldId ? newId : id;
}
