import type { BillDraft } from '../../domain/draft/billDraft';
import type { RecordEntry } from '../../domain/records/collections';
import type { KeyValueStorage } from '../../services/storage';
import type { AccountValues } from '../accountValues/accountValues';
import { getDraftKey, getRecordKey, getValueKey } from './storageKeys';
import { serializeStoredValue } from './storedValue';

export interface AccountChanges {
  entries?: RecordEntry[];
  values?: Partial<AccountValues>;
  /** Null clears the stored draft. */
  draft?: BillDraft | null;
}

/** Writes `changes` to one account's namespace, atomically within the limit of `setMany`. */
export function writeAccount(
  storage: KeyValueStorage,
  ownerId: string,
  changes: AccountChanges,
): Promise<void> {
  return storage.setMany(serializeChanges(ownerId, changes));
}

/** Returns the text to store under each key that `changes` affects. */
export function serializeChanges(
  ownerId: string,
  { entries = [], values = {}, draft }: AccountChanges,
): Record<string, string> {
  const textByKey: Record<string, string> = {};
  for (const { collection, record } of entries) {
    textByKey[getRecordKey(ownerId, collection, record.id)] =
      serializeStoredValue(record);
  }
  for (const [name, value] of Object.entries(values)) {
    textByKey[getValueKey(ownerId, name)] = serializeStoredValue(value);
  }
  if (draft !== undefined) {
    textByKey[getDraftKey(ownerId)] = serializeStoredValue(draft);
  }
  return textByKey;
}
