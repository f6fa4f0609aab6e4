import { type BillDraft, billDraftSchema } from '../../domain/draft/billDraft';
import {
  type Collection,
  COLLECTIONS,
  RECORD_SCHEMAS,
} from '../../domain/records/collections';
import type { KeyValueStorage } from '../../services/storage';
import {
  type AccountValues,
  accountValuesSchema,
  DEFAULT_ACCOUNT_VALUES,
} from '../accountValues/accountValues';
import {
  createRecordTable,
  type RecordTable,
  type RecordTables,
} from '../records/recordTables';
import {
  getAccountPrefix,
  getCollectionPrefix,
  getDraftKey,
  getValueKey,
} from './storageKeys';
import { parseStoredValue } from './storedValue';

export interface StoredAccount {
  ownerId: string;
  records: RecordTables;
  values: AccountValues;
  draft: BillDraft | null;
}

type TextByKey = Record<string, string | null>;

/** Reads one account's namespace. An entry that fails validation is skipped and stays in storage. */
export async function readAccount(
  storage: KeyValueStorage,
  ownerId: string,
): Promise<StoredAccount> {
  const keys = await listAccountKeys(storage, ownerId);
  const textByKey = await storage.getMany(keys);
  const textsByPrefix = new Map<string, (string | null)[]>(
    COLLECTIONS.map(name => [getCollectionPrefix(ownerId, name), []]),
  );
  for (const key of keys) {
    const prefix = key.slice(0, key.lastIndexOf('/') + 1);
    textsByPrefix.get(prefix)?.push(textByKey[key]);
  }
  const tables = COLLECTIONS.map(collection => {
    const texts = textsByPrefix.get(getCollectionPrefix(ownerId, collection));
    return [collection, parseTable(collection, texts ?? [])];
  });
  return {
    ownerId,
    records: Object.fromEntries(tables),
    values: parseValues(ownerId, textByKey),
    draft: parseStoredValue(billDraftSchema, textByKey[getDraftKey(ownerId)]),
  };
}

export async function listAccountKeys(
  storage: KeyValueStorage,
  ownerId: string,
): Promise<string[]> {
  const prefix = getAccountPrefix(ownerId);
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

function parseTable<C extends Collection>(
  collection: C,
  texts: (string | null)[],
): RecordTable<C> {
  const records = texts
    .map(text => parseStoredValue(RECORD_SCHEMAS[collection], text))
    .filter(record => record !== null);
  return createRecordTable<C>(records);
}

function parseValues(ownerId: string, textByKey: TextByKey): AccountValues {
  const storedValues = Object.entries(accountValuesSchema.entries)
    .map(([name, schema]) => [
      name,
      parseStoredValue<unknown>(schema, textByKey[getValueKey(ownerId, name)]),
    ])
    .filter(([, value]) => value !== null);
  return { ...DEFAULT_ACCOUNT_VALUES, ...Object.fromEntries(storedValues) };
}
