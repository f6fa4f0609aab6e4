import { randomUUID } from 'node:crypto';
import { doc, setDoc } from 'firebase/firestore/lite';
import * as limits from '../../src/domain/limits';
import { FULL_RATE } from '../../src/domain/records/bill';
import { COLLECTIONS } from '../../src/domain/records/collections';
import { buildDocument } from './documents';
import {
  createClient,
  getOutcome,
  loadRules,
  seedDocument,
} from './environment';

beforeAll(loadRules);

/** Writes a valid document as its owner, with `changes` applied. An undefined value omits its field. */
async function writeDocument(collection, changes, storedFields = null) {
  const ownerId = randomUUID();
  const { path, data } = buildDocument(collection, ownerId);
  if (storedFields !== null) {
    await seedDocument(path, { ...data, ...storedFields });
  }
  const fields = Object.entries({ ...data, ...changes }).filter(
    ([, value]) => value !== undefined,
  );
  return getOutcome(
    setDoc(doc(createClient(ownerId), path), Object.fromEntries(fields)),
  );
}

async function listFieldsThatAccept(collection, value) {
  const fields = Object.keys(buildDocument(collection, 'owner').data);
  const outcomes = await Promise.all(
    fields.map(field => writeDocument(collection, { [field]: value })),
  );
  return fields.filter((_field, index) => outcomes[index] === 'allowed');
}

describe.each([...COLLECTIONS, 'feedback'])('%s', collection => {
  test('requires every field', async () => {
    expect(await listFieldsThatAccept(collection, undefined)).toEqual([]);
  });

  test('checks the type of every field', async () => {
    expect(await listFieldsThatAccept(collection, { nested: 1 })).toEqual([]);
  });

  test('bounds the length of every field', async () => {
    expect(await listFieldsThatAccept(collection, 'A'.repeat(2001))).toEqual(
      [],
    );
  });

  test.each([{ premium: true }, { role: 'admin' }, { syncState: 'synced' }])(
    'denies the unknown field %j',
    async changes => {
      expect(await writeDocument(collection, changes)).toBe('denied');
    },
  );
});

describe.each(COLLECTIONS)('%s', collection => {
  test.each([
    ['a forged ownerId', { ownerId: 'another-user' }],
    ['an id that differs from the path', { id: 'another-id' }],
    ['a syncedAt from the client', { syncedAt: new Date(0) }],
  ])('denies creation with %s', async (_title, changes) => {
    expect(await writeDocument(collection, changes)).toBe('denied');
  });

  test.each([
    ['a newer tombstone', 'allowed', { updatedAt: 6, deleted: true }],
    ['an equal updatedAt', 'denied', { updatedAt: 5 }],
    ['an older updatedAt', 'denied', { updatedAt: 4 }],
    ['a changed ownerId', 'denied', { updatedAt: 6, ownerId: 'another-user' }],
  ])('an update with %s is %s', async (_title, expected, changes) => {
    expect(await writeDocument(collection, changes, { updatedAt: 5 })).toBe(
      expected,
    );
  });
});

const createText = length => 'ก'.repeat(length);
const createList = length => Array(length).fill('me');

test.each([
  ['profiles', 'displayName', limits.MAX_NAME_LENGTH, createText],
  ['people', 'name', limits.MAX_NAME_LENGTH, createText],
  ['people', 'updatedAt', Number.MAX_SAFE_INTEGER, Number],
  ['categories', 'nameTh', limits.MAX_NAME_LENGTH, createText],
  ['categories', 'nameEn', limits.MAX_NAME_LENGTH, createText],
  ['bills', 'merchant', limits.MAX_MERCHANT_LENGTH, createText],
  ['bills', 'items', limits.MAX_ITEM_COUNT, createList],
  ['bills', 'personIds', limits.MAX_PERSON_COUNT, createList],
  ['bills', 'shares', limits.MAX_PERSON_COUNT, createList],
  ['bills', 'total', limits.MAX_AMOUNT, Number],
  ['bills', 'roundingAdjustment', limits.MAX_AMOUNT, size => -size],
  ['bills', 'taxRate', FULL_RATE, Number],
  ['expenses', 'amount', limits.MAX_AMOUNT, Number],
  ['expenses', 'note', limits.MAX_NOTE_LENGTH, createText],
  ['budgets', 'limit', limits.MAX_AMOUNT, Number],
  ['repayments', 'amount', limits.MAX_AMOUNT, Number],
  ['repayments', 'note', limits.MAX_NOTE_LENGTH, createText],
  ['feedback', 'text', limits.MAX_FEEDBACK_LENGTH, createText],
])(
  "%s.%s has the app's limit of %d",
  async (collection, field, limit, createValue) => {
    expect(
      await writeDocument(collection, { [field]: createValue(limit) }),
    ).toBe('allowed');
    expect(
      await writeDocument(collection, { [field]: createValue(limit + 1) }),
    ).toBe('denied');
  },
);

test.each([
  ['profiles', { authId: 'another-user' }],
  ['profiles', { language: 'fr' }],
  ['people', { name: '' }],
  ['categories', { builtIn: true }],
  ['bills', { status: 'draft' }],
  ['bills', { total: -1 }],
  ['bills', { total: 10.5 }],
  ['bills', { roundingAdjustment: -0.5 }],
  ['bills', { currency: 'baht' }],
  ['bills', { date: '08/01/2027' }],
  ['bills', { photoKey: '../another-user' }],
  ['expenses', { amount: '100' }],
  ['budgets', { limit: 0 }],
  ['budgets', { month: '2027-13' }],
  ['repayments', { amount: 0 }],
  ['repayments', { direction: 'both' }],
  ['feedback', { text: '' }],
  ['feedback', { userId: 'another-user' }],
])('%s denies %j', async (collection, changes) => {
  expect(await writeDocument(collection, changes)).toBe('denied');
});

test('allows a name of emoji that the app counts as the maximum length', async () => {
  const name = '😀'.repeat(limits.MAX_NAME_LENGTH / 2);

  expect(await writeDocument('people', { name })).toBe('allowed');
});

test('allows a new record whose updatedAt is 0', async () => {
  expect(await writeDocument('people', { updatedAt: 0 })).toBe('allowed');
});
