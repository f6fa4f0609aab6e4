import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildBillEntries,
  buildPerson,
} from '../../../tests/support/recordFactories';
import { selectPreviousGroup, selectRecentFriends } from './splitSelectors';

const FRIEND_ENTRIES = [
  { id: 'a' },
  { id: 'b' },
  { id: 'c' },
  { id: 'archived', archived: true },
  { id: 'deleted', deleted: true },
].map((fields, colorIndex) => ({
  collection: 'people',
  record: buildPerson({ ...fields, colorIndex }),
}));

/** `groups` are the friends of each bill, oldest bill first. */
async function selectIds(selector, groups) {
  const billEntries = groups.flatMap((friendIds, index) =>
    buildBillEntries({ personIds: ['me', ...friendIds], createdAt: index + 1 }),
  );
  const { store } = await createTestStore({
    records: [...FRIEND_ENTRIES, ...billEntries],
  });
  return selector(store.getState()).map(friend => friend.id);
}

test('recent friends are ordered by their latest bill, before those without one', async () => {
  expect(
    await selectIds(selectRecentFriends, [
      ['b', 'c'],
      ['c', 'deleted'],
    ]),
  ).toEqual(['c', 'b', 'a', 'archived']);
});

describe('the previous group', () => {
  test('skips a later bill with only Me', async () => {
    expect(
      await selectIds(selectPreviousGroup, [['a'], ['c', 'b'], []]),
    ).toEqual(['c', 'b']);
  });

  test('omits archived and deleted friends', async () => {
    expect(
      await selectIds(selectPreviousGroup, [['archived', 'a', 'deleted']]),
    ).toEqual(['a']);
  });

  test('is empty without bills', async () => {
    expect(await selectIds(selectPreviousGroup, [])).toEqual([]);
  });
});
