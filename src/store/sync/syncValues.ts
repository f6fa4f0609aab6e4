import * as v from 'valibot';
import { COLLECTIONS } from '../../domain/records/collections';
import { idSchema, timestampSchema } from '../../domain/records/fields';
import { preferencesSchema } from '../../domain/records/profile';

/** The account values that relate this phone's copy to the cloud's. */
export const syncValuesSchema = v.object({
  /** True once every collection has been pulled to its end. */
  hasRestored: v.boolean(),
  /** The deletion marker's time at the first sync: 0 if there was none, null before that sync. */
  knownDeletionTime: v.nullable(timestampSchema),
  lastSyncedAt: v.nullable(timestampSchema),
  /** The outstanding cloud operation for each photo key. */
  photoQueue: v.record(idSchema, v.picklist(['upload', 'delete'])),
  /** The preferences that the user changed before `hasRestored`. They apply on top of the pulled profile. */
  preferenceOverrides: v.partial(preferencesSchema),
  pullCursors: v.record(v.picklist(COLLECTIONS), v.nullable(v.string())),
});

type SyncValues = v.InferOutput<typeof syncValuesSchema>;

export type PhotoQueue = SyncValues['photoQueue'];

export const DEFAULT_SYNC_VALUES: SyncValues = {
  hasRestored: false,
  knownDeletionTime: null,
  lastSyncedAt: null,
  photoQueue: {},
  preferenceOverrides: {},
  pullCursors: {},
};
