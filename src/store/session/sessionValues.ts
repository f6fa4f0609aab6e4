import * as v from 'valibot';
import { billDraftSchema } from '../../domain/draft/billDraft';
import { countSchema } from '../../domain/records/fields';

/** The account values that sign-in and account deletion write. */
export const sessionValuesSchema = v.object({
  /** Drafts that a moved draft replaced, or that hold an interrupted scan's photo. Each is offered at a start-up that finds no draft. */
  deferredDrafts: v.array(billDraftSchema),
  /** The pairs of same-named friends that the user chose not to merge. */
  dismissedMergeKeys: v.array(v.string()),
  /** Signed-out namespace only: it holds records of a deleted account. */
  hasKeptRecords: v.boolean(),
  /** Set until the user decides whether the kept records move into this account. */
  keptRecordsQuestion: v.nullable(v.object({ billCount: countSchema })),
  /** Set from the moment that an account deletion stops sync. */
  pendingDeletion: v.nullable(
    v.object({ keepLocalData: v.boolean(), isCloudDataDeleted: v.boolean() }),
  ),
  /** Those of the account's `AuthUser`. They identify its owner after a deletion on another phone. */
  providerUserIds: v.array(v.string()),
});

type SessionValues = v.InferOutput<typeof sessionValuesSchema>;

export type PendingDeletion = NonNullable<SessionValues['pendingDeletion']>;

export const DEFAULT_SESSION_VALUES: SessionValues = {
  deferredDrafts: [],
  dismissedMergeKeys: [],
  hasKeptRecords: false,
  keptRecordsQuestion: null,
  pendingDeletion: null,
  providerUserIds: [],
};
