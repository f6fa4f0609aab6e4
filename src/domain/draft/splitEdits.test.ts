import {
  buildDraft,
  buildDraftItem,
} from '../../../tests/support/recordFactories';
import { MAX_PERSON_COUNT } from '../limits';
import { findUnassignedIndex } from './draftStatus';
import {
  addPeople,
  applyImplicitAssignments,
  assignEveryone,
  isPersonReferenced,
  removePerson,
  restorePerson,
  setWeight,
  shareUnassignedItems,
  suggestSplitMode,
  toggleAssignment,
  unassignItems,
} from './splitEdits';

/** Each element of `itemWeights` is one item's weights by person id. An item's id is its index. */
function buildSplit(itemWeights, fields = {}) {
  const items = itemWeights.map((weights, index) =>
    buildDraftItem('10', {
      id: String(index),
      assignments: Object.entries(weights).map(([personId, weight]) => ({
        personId,
        weight,
      })),
    }),
  );
  return buildDraft({ personIds: ['me', 'a', 'b'], items, ...fields });
}

function listWeights(draft) {
  return draft.items.map(item =>
    Object.fromEntries(
      item.assignments.map(({ personId, weight }) => [personId, weight]),
    ),
  );
}

describe('addPeople', () => {
  test('appends only those who are not in the bill', () => {
    expect(addPeople(buildSplit([]), ['c', 'a']).personIds).toEqual([
      'me',
      'a',
      'b',
      'c',
    ]);
  });

  test('stops at the person limit', () => {
    const personIds = Array.from(
      { length: MAX_PERSON_COUNT },
      (_, index) => `friend-${index}`,
    );
    expect(addPeople(buildSplit([]), personIds).personIds).toHaveLength(
      MAX_PERSON_COUNT,
    );
  });
});

describe('removePerson', () => {
  test('unassigns the items of that person', () => {
    const draft = buildSplit([{ a: 1 }, { me: 1, a: 2 }]);
    expect(listWeights(removePerson(draft, 'a'))).toEqual([{}, { me: 1 }]);
  });

  test.each([
    ['a', 'me'],
    ['b', 'b'],
  ])('removing a turns payer %s into %s', (payerPersonId, expected) => {
    expect(
      removePerson(buildSplit([], { payerPersonId }), 'a').payerPersonId,
    ).toBe(expected);
  });

  test('keeps Me', () => {
    expect(removePerson(buildSplit([]), 'me').personIds).toContain('me');
  });
});

test.each([
  ['an assignee', 'me', true],
  ['the payer', 'a', true],
  ['anyone else', 'b', false],
])('isPersonReferenced of %s (%s) is %s', (_, personId, expected) => {
  const draft = buildSplit([{ me: 1 }], { payerPersonId: 'a' });
  expect(isPersonReferenced(draft, personId)).toBe(expected);
});

describe('restorePerson', () => {
  const draft = buildSplit([{ me: 1, a: 2, b: 1 }, {}], { payerPersonId: 'a' });
  const removed = removePerson(draft, 'a');

  test('restores the order, the weights and the payer', () => {
    expect(restorePerson(removed, draft, 'a')).toEqual(draft);
  });

  test('keeps an assignment made after the removal', () => {
    const edited = toggleAssignment(removed, '1', 'b');
    expect(listWeights(restorePerson(edited, draft, 'a'))[1]).toEqual({ b: 1 });
  });

  test('keeps a payer chosen after the removal', () => {
    expect(
      restorePerson({ ...removed, payerPersonId: 'b' }, draft, 'a')
        .payerPersonId,
    ).toBe('b');
  });

  test('lists a person who was added again only once', () => {
    expect(restorePerson(addPeople(removed, ['a']), draft, 'a')).toEqual(draft);
  });
});

describe('assignments', () => {
  test('toggleAssignment keeps the order of the people', () => {
    const [item] = toggleAssignment(buildSplit([{ b: 1 }]), '0', 'me').items;
    expect(item.assignments.map(({ personId }) => personId)).toEqual([
      'me',
      'b',
    ]);
  });

  test('toggleAssignment unassigns an assignee', () => {
    expect(
      listWeights(toggleAssignment(buildSplit([{ a: 3 }]), '0', 'a')),
    ).toEqual([{}]);
  });

  test('toggleAssignment ignores a person who is not in the bill', () => {
    expect(listWeights(toggleAssignment(buildSplit([{}]), '0', 'c'))).toEqual([
      {},
    ]);
  });

  test('toggleAssignment keeps the identity of the other items', () => {
    const draft = buildSplit([{}, {}]);
    expect(toggleAssignment(draft, '0', 'a').items[1]).toBe(draft.items[1]);
  });

  test('setWeight changes one weight', () => {
    expect(
      listWeights(setWeight(buildSplit([{ me: 1, a: 1 }]), '0', 'a', 2)),
    ).toEqual([{ me: 1, a: 2 }]);
  });

  test('assignEveryone keeps existing weights', () => {
    expect(listWeights(assignEveryone(buildSplit([{ a: 2 }]), '0'))).toEqual([
      { me: 1, a: 2, b: 1 },
    ]);
  });

  test('shareUnassignedItems skips assigned items', () => {
    expect(
      listWeights(shareUnassignedItems(buildSplit([{ a: 1 }, {}]))),
    ).toEqual([{ a: 1 }, { me: 1, a: 1, b: 1 }]);
  });

  test('unassignItems clears only the given items', () => {
    expect(
      listWeights(unassignItems(buildSplit([{ a: 1 }, { b: 1 }]), ['1'])),
    ).toEqual([{ a: 1 }, {}]);
  });
});

describe('applyImplicitAssignments', () => {
  test('assigns every item to Me when there is nobody else', () => {
    const draft = buildSplit([{}, {}], { personIds: ['me'] });
    expect(listWeights(applyImplicitAssignments(draft))).toEqual([
      { me: 1 },
      { me: 1 },
    ]);
  });

  test('assigns nothing in a bill with friends', () => {
    expect(listWeights(applyImplicitAssignments(buildSplit([{}])))).toEqual([
      {},
    ]);
  });
});

describe('suggestSplitMode', () => {
  test.each([
    ['one amount opens as an equal split', [''], ['me'], 'equal'],
    ['one named item stays by item', ['Pizza'], ['me'], 'item'],
    ['two amounts stay by item', ['', ''], ['me'], 'item'],
    ['a bill with friends keeps its mode', [''], ['me', 'a'], 'item'],
  ])('%s', (_description, names, personIds, expectedMode) => {
    const items = names.map(name => buildDraftItem('10', { name }));
    const draft = buildDraft({ items, personIds, splitMode: 'item' });
    expect(suggestSplitMode(draft).splitMode).toBe(expectedMode);
  });
});

describe('findUnassignedIndex', () => {
  test('wraps around to an earlier item', () => {
    expect(
      findUnassignedIndex(buildSplit([{ a: 1 }, {}, { a: 1 }]).items, 2),
    ).toBe(1);
  });

  test('returns null when every item is assigned', () => {
    expect(findUnassignedIndex(buildSplit([{ a: 1 }]).items, 0)).toBeNull();
  });
});
