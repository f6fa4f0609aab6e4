import type { PushGroup } from './pushQueue';

export const MAX_BATCH_WRITE_COUNT = 200;
/** Firestore's wire format is about three times as long, and must upload within one request timeout. */
export const MAX_BATCH_JSON_LENGTH = 250_000;

/** Packs `groups` into batches in order. It is lazy, so that a large queue is never serialized at once. */
export function* createBatches(
  groups: Iterable<PushGroup>,
): Generator<PushGroup[]> {
  let batch: PushGroup[] = [];
  let writeCount = 0;
  let jsonLength = 0;
  for (const group of groups) {
    const groupLength = JSON.stringify(group).length;
    const exceedsLimit =
      writeCount + group.length > MAX_BATCH_WRITE_COUNT ||
      jsonLength + groupLength > MAX_BATCH_JSON_LENGTH;
    if (exceedsLimit && batch.length > 0) {
      yield batch;
      batch = [];
      writeCount = 0;
      jsonLength = 0;
    }
    batch.push(group);
    writeCount += group.length;
    jsonLength += groupLength;
  }
  if (batch.length > 0) {
    yield batch;
  }
}
