import {
  buildBillEntries,
  buildDraft,
  buildItem,
  buildPerson,
} from '../../../tests/support/recordFactories';
import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import { DEFAULT_ACCOUNT_VALUES } from '../accountValues/accountValues';
import { recordsReducer, recordsStored } from '../records/recordsReducer';
import { planMove } from './planMove';

function buildAccount(ownerId, entries = []) {
  return {
    ownerId,
    records: recordsReducer(undefined, recordsStored(entries)),
    values: DEFAULT_ACCOUNT_VALUES,
    draft: null,
  };
}

function planBillMove(fields, targetEntries) {
  const sourceEntries = buildBillEntries({ id: 'dinner', ...fields });
  return planMove(
    buildAccount(SIGNED_OUT_OWNER_ID, sourceEntries),
    buildAccount('user', targetEntries),
  ).entries;
}

test("moves the expense's tombstone with a bill in which the user has no share", () => {
  expect(
    planBillMove({
      splitMode: 'item',
      personIds: ['me', 'friend'],
      items: [buildItem(10000, ['friend'])],
    }),
  ).toMatchObject([
    { collection: 'bills', record: { deleted: false } },
    { collection: 'expenses', record: { deleted: true } },
  ]);
});

test.each([{ merchant: 'Edited' }, { deleted: true }])(
  'applies %j to the copy that an interrupted move left',
  edit => {
    const [billCopy] = planBillMove({});

    expect(planBillMove(edit, [billCopy])[0]).toMatchObject({
      collection: 'bills',
      record: edit,
    });
  },
);

test('leaves a record that the account has synced', () => {
  const syncedEntries = planBillMove({}).map(({ collection, record }) => ({
    collection,
    record: { ...record, syncState: 'synced' },
  }));

  expect(planBillMove({ merchant: 'Edited' }, syncedEntries)).toEqual([]);
});

test('moves the tombstone of a friend whom a deferred draft names', () => {
  const source = buildAccount(SIGNED_OUT_OWNER_ID, [
    {
      collection: 'people',
      record: buildPerson({ id: 'ploy', deleted: true }),
    },
  ]);
  const deferredDrafts = [buildDraft({ personIds: ['me', 'ploy'] })];

  const { entries } = planMove(
    { ...source, values: { ...source.values, deferredDrafts } },
    buildAccount('user'),
  );

  expect(entries).toMatchObject([{ record: { id: 'ploy' } }]);
});
