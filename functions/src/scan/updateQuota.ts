import { GrpcStatus } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { getAccountReferences } from '../account/accountDocuments';
import { runAccountTransaction } from '../account/deletionMarker';
import type { Dependencies } from '../Dependencies';
import type { Caller } from '../request';
import { getCurrentState, type QuotaState } from './quotaState';

/** Each conflict is another call's write, and an hour has at most two for each of its 60 attempts. */
const MAX_CONFLICT_COUNT = 120;

const conflictErrorSchema = v.object({
  code: v.picklist([GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION]),
});

/**
 * Applies `getNextState` to the caller's `scanUsage` document atomically.
 *
 * The document is read without a lock and written only if it is unchanged.
 * Simultaneous calls that each held a read lock would block each other's write
 * until Firestore aborted them, which takes seconds.
 */
export async function updateQuota(
  { firestore, getTime }: Dependencies,
  caller: Caller,
  getNextState: (state: QuotaState, now: number) => QuotaState,
): Promise<QuotaState> {
  const { scanUsage } = getAccountReferences(firestore, caller.uid);
  for (let conflictCount = 0; ; conflictCount++) {
    try {
      return await runAccountTransaction(
        firestore,
        caller,
        async transaction => {
          const snapshot = await scanUsage.get();
          const now = getTime();
          const state = getNextState(
            getCurrentState(snapshot.data(), now),
            now,
          );
          if (snapshot.exists) {
            transaction.update(
              scanUsage,
              { ...state },
              { lastUpdateTime: snapshot.updateTime },
            );
          } else {
            transaction.create(scanUsage, state);
          }
          return state;
        },
      );
    } catch (error) {
      if (
        !v.is(conflictErrorSchema, error) ||
        conflictCount === MAX_CONFLICT_COUNT
      ) {
        throw error;
      }
    }
  }
}
