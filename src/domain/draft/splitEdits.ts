/**
 * Pure edits of who shares what. Each keeps the identity of the items that it
 * does not change, so their rows are neither parsed nor rendered again.
 */
import { MAX_PERSON_COUNT } from '../limits';
import type { Assignment } from '../records/bill';
import { ME_PERSON_ID } from '../records/person';
import type { BillDraft, DraftItem } from './billDraft';

export function canAddPerson(personIds: readonly string[]): boolean {
  return personIds.length < MAX_PERSON_COUNT;
}

/** Appends those of `personIds` who are not in the bill, up to the limit. */
export function addPeople(
  draft: BillDraft,
  personIds: readonly string[],
): BillDraft {
  const uniqueIds = new Set([...draft.personIds, ...personIds]);
  return {
    ...draft,
    personIds: Array.from(uniqueIds).slice(0, MAX_PERSON_COUNT),
  };
}

/** Unassigns the person's items, and makes Me the payer in their place. Me is never removed. */
export function removePerson(draft: BillDraft, personId: string): BillDraft {
  if (personId === ME_PERSON_ID) {
    return draft;
  }
  return {
    ...draft,
    personIds: draft.personIds.filter(id => id !== personId),
    payerPersonId:
      draft.payerPersonId === personId ? ME_PERSON_ID : draft.payerPersonId,
    items: draft.items.map(item =>
      setItemWeight(item, draft.personIds, personId, 0),
    ),
  };
}

/** True when removing the person would also unassign an item or change the payer. */
export function isPersonReferenced(
  draft: BillDraft,
  personId: string,
): boolean {
  return (
    draft.payerPersonId === personId ||
    draft.items.some(item => getWeight(item.assignments, personId) > 0)
  );
}

/** Reverts `removePerson(previousDraft, personId)`, and keeps the edits made since. */
export function restorePerson(
  draft: BillDraft,
  previousDraft: BillDraft,
  personId: string,
): BillDraft {
  const personIds = draft.personIds.filter(id => id !== personId);
  if (!canAddPerson(personIds)) {
    return draft;
  }
  personIds.splice(previousDraft.personIds.indexOf(personId), 0, personId);
  const previousWeights = new Map(
    previousDraft.items.map(item => [
      item.id,
      getWeight(item.assignments, personId),
    ]),
  );
  const wasPayerReset =
    previousDraft.payerPersonId === personId &&
    draft.payerPersonId === ME_PERSON_ID;
  return {
    ...draft,
    personIds,
    payerPersonId: wasPayerReset ? personId : draft.payerPersonId,
    items: draft.items.map(item =>
      setItemWeight(
        item,
        personIds,
        personId,
        previousWeights.get(item.id) ?? 0,
      ),
    ),
  };
}

/** Returns 0 for a person who is not assigned. */
export function getWeight(
  assignments: readonly Assignment[],
  personId: string,
): number {
  return (
    assignments.find(assignment => assignment.personId === personId)?.weight ??
    0
  );
}

export function setWeight(
  draft: BillDraft,
  itemId: string,
  personId: string,
  weight: number,
): BillDraft {
  return editItem(draft, itemId, item =>
    setItemWeight(item, draft.personIds, personId, weight),
  );
}

export function toggleAssignment(
  draft: BillDraft,
  itemId: string,
  personId: string,
): BillDraft {
  return editItem(draft, itemId, item => {
    const isAssigned = getWeight(item.assignments, personId) > 0;
    return setItemWeight(item, draft.personIds, personId, isAssigned ? 0 : 1);
  });
}

/** People who already have the item keep their weights. */
export function assignEveryone(draft: BillDraft, itemId: string): BillDraft {
  return editItem(draft, itemId, item => assignPeople(item, draft.personIds));
}

export function shareUnassignedItems(draft: BillDraft): BillDraft {
  return {
    ...draft,
    items: draft.items.map(item =>
      item.assignments.length === 0
        ? assignPeople(item, draft.personIds)
        : item,
    ),
  };
}

export function unassignItems(
  draft: BillDraft,
  itemIds: readonly string[],
): BillDraft {
  return {
    ...draft,
    items: draft.items.map(item =>
      itemIds.includes(item.id) ? { ...item, assignments: [] } : item,
    ),
  };
}

/**
 * With only Me in the bill, every item is Me's. The result is displayed and
 * saved but never stored as the draft, so adding a friend starts from unassigned items.
 */
export function applyImplicitAssignments(draft: BillDraft): BillDraft {
  return draft.personIds.length === 1 && draft.splitMode === 'item'
    ? shareUnassignedItems(draft)
    : draft;
}

/** A single amount without a name has no items to assign. Once friends are added, the mode is the user's choice. */
export function suggestSplitMode(draft: BillDraft): BillDraft {
  const { items, personIds } = draft;
  const isSingleAmount = items.length === 1 && items[0].name === '';
  return isSingleAmount && personIds.length === 1
    ? { ...draft, splitMode: 'equal' }
    : draft;
}

function editItem(
  draft: BillDraft,
  itemId: string,
  edit: (item: DraftItem) => DraftItem,
): BillDraft {
  return {
    ...draft,
    items: draft.items.map(item => (item.id === itemId ? edit(item) : item)),
  };
}

function assignPeople(
  item: DraftItem,
  personIds: readonly string[],
): DraftItem {
  return {
    ...item,
    assignments: personIds.map(personId => ({
      personId,
      weight: Math.max(1, getWeight(item.assignments, personId)),
    })),
  };
}

/** A `weight` of 0 unassigns the person. Assignments stay in `personIds` order. */
function setItemWeight(
  item: DraftItem,
  personIds: readonly string[],
  personId: string,
  weight: number,
): DraftItem {
  if (getWeight(item.assignments, personId) === weight) {
    return item;
  }
  const assignments = personIds
    .map(id => ({
      personId: id,
      weight: id === personId ? weight : getWeight(item.assignments, id),
    }))
    .filter(assignment => assignment.weight > 0);
  return { ...item, assignments };
}
