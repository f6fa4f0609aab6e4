/**
 * `syncedAt` is the time at which the server received a write, not the time of
 * its commit. So a slow write can appear behind a position that a pull has passed.
 * A cursor therefore also holds a checksum of the last documents before its
 * position (its window), by which the next pull detects such a write.
 */
import type { QueryDocumentSnapshot, Timestamp } from 'firebase/firestore/lite';

/** The longest time between a write's `syncedAt` and its commit that a pull detects. */
const WINDOW_SECONDS = 60;

export interface Position {
  seconds: number;
  /** A position rounded to milliseconds would read its last batch again. */
  nanoseconds: number;
  id: string;
}

export interface PullCursor {
  /** The last document read, or null at the start of the window. */
  position: Position | null;
  windowStartSeconds: number;
  documentCount: number;
  /** Each write raises a document's `updatedAt`. In decimal, since the sum can exceed 2^53. */
  updatedAtSum: string;
}

export function createCursor(windowStartSeconds: number): PullCursor {
  return {
    position: null,
    windowStartSeconds,
    documentCount: 0,
    updatedAtSum: '0',
  };
}

export function getPosition(snapshot: QueryDocumentSnapshot): Position {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('syncedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

/** Extends the window over `snapshots`, which follow the position of `cursor`. */
export function advanceCursor(
  cursor: PullCursor,
  snapshots: QueryDocumentSnapshot[],
): PullCursor {
  return snapshots.reduce(
    ({ windowStartSeconds, documentCount, updatedAtSum }, snapshot) => ({
      position: getPosition(snapshot),
      windowStartSeconds,
      documentCount: documentCount + 1,
      updatedAtSum: String(
        BigInt(updatedAtSum) + BigInt(snapshot.get('updatedAt')),
      ),
    }),
    cursor,
  );
}

/** Like `advanceCursor`, but shortens the window to `WINDOW_SECONDS` if `snapshots` covers all of that. */
export function slideCursor(
  cursor: PullCursor,
  snapshots: QueryDocumentSnapshot[],
): PullCursor {
  if (snapshots.length === 0) {
    return cursor;
  }
  const startSeconds =
    getPosition(snapshots[snapshots.length - 1]).seconds - WINDOW_SECONDS;
  if (startSeconds <= (cursor.position?.seconds ?? cursor.windowStartSeconds)) {
    return advanceCursor(cursor, snapshots);
  }
  return advanceCursor(
    createCursor(startSeconds),
    snapshots.filter(snapshot => getPosition(snapshot).seconds >= startSeconds),
  );
}
