import { advanceCursor, createCursor, slideCursor } from './pullCursor';

function buildSnapshot(seconds, updatedAt = 1) {
  const fields = { syncedAt: { seconds, nanoseconds: 0 }, updatedAt };
  return { id: `document-${seconds}`, get: name => fields[name] };
}

test('the window drops documents that are over a minute older than the last', () => {
  const snapshots = [
    buildSnapshot(939, 1),
    buildSnapshot(940, 2),
    buildSnapshot(1000, 4),
  ];

  expect(slideCursor(createCursor(0), snapshots)).toMatchObject({
    windowStartSeconds: 940,
    documentCount: 2,
    updatedAtSum: '6',
  });
});

test('the window retains its start if the last minute includes an earlier page', () => {
  const cursor = advanceCursor(createCursor(0), [
    buildSnapshot(100),
    buildSnapshot(940),
  ]);

  expect(slideCursor(cursor, [buildSnapshot(1000)])).toMatchObject({
    windowStartSeconds: 0,
    documentCount: 3,
  });
});

test('the checksum is exact above 2^53', () => {
  const snapshots = [
    buildSnapshot(1, Number.MAX_SAFE_INTEGER),
    buildSnapshot(2, 2),
  ];

  expect(advanceCursor(createCursor(0), snapshots).updatedAtSum).toBe(
    '9007199254740993',
  );
});
