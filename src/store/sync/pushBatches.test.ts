import {
  buildBillEntries,
  buildItem,
  buildPerson,
} from '../../../tests/support/recordFactories';
import {
  createBatches,
  MAX_BATCH_JSON_LENGTH,
  MAX_BATCH_WRITE_COUNT,
} from './pushBatches';

function buildGroupOfLength(jsonLength) {
  return buildBillEntries({
    items: [buildItem(100, [], { name: 'x'.repeat(jsonLength) })],
  });
}

function listWriteCounts(groups) {
  return Array.from(createBatches(groups), batch => batch.flat().length);
}

test('the write limit never separates a bill from its expense', () => {
  const groups = [
    [{ collection: 'people', record: buildPerson() }],
    ...Array.from({ length: MAX_BATCH_WRITE_COUNT / 2 }, () =>
      buildBillEntries(),
    ),
  ];

  expect(listWriteCounts(groups)).toEqual([MAX_BATCH_WRITE_COUNT - 1, 2]);
});

test('large bills reach the length limit first', () => {
  const groups = Array(3).fill(buildGroupOfLength(MAX_BATCH_JSON_LENGTH * 0.4));

  expect(listWriteCounts(groups)).toEqual([4, 2]);
});

test('a bill above the length limit is a batch of its own', () => {
  const groups = [
    buildGroupOfLength(MAX_BATCH_JSON_LENGTH),
    buildBillEntries(),
  ];

  expect(listWriteCounts(groups)).toEqual([2, 2]);
});
