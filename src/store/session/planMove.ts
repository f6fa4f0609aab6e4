import {
  COLLECTIONS,
  type RecordEntry,
  SIGNED_OUT_OWNER_ID,
} from '../../domain/records/collections';
import { getBillExpenseId } from '../../domain/records/expense';
import { PROFILE_ID } from '../../domain/records/profile';
import {
  type AccountValues,
  DEFAULT_ACCOUNT_VALUES,
} from '../accountValues/accountValues';
import type { StoredAccount } from '../persistence/readAccount';
import type { AccountChanges } from '../persistence/writeAccount';
import { addPhotoOperations } from '../photos/photoOperations';
import { listActiveRecords } from '../records/recordTables';
import { DEFAULT_SYNC_VALUES } from '../sync/syncValues';

/** Below that of any edit, so that a cloud document with the same id always wins. */
export const LOWEST_UPDATED_AT = 0;

/** Values that describe one account or its cloud data, not the records that move. */
const UNMOVED_VALUE_NAMES = new Set([
  ...Object.keys(DEFAULT_SYNC_VALUES),
  'entitlement',
  'hasKeptRecords',
  'keptRecordsQuestion',
  'pendingDeletion',
  'providerUserIds',
  'scanUsage',
]);

/**
 * Returns the changes to `target` that copy `source` into it as unsynced
 * records. One of the two is the signed-out namespace; where ids collide, the
 * other's record wins.
 */
export function planMove(
  source: StoredAccount,
  target: StoredAccount,
): AccountChanges {
  const [draft = null, ...deferredDrafts] = [source, target]
    .flatMap(account => [account.draft, ...account.values.deferredDrafts])
    .filter(candidate => candidate !== null);
  return addPhotoOperations(target, {
    entries: listMovedEntries(source, target),
    values: { ...getMovedValues(source, target), deferredDrafts },
    draft,
  });
}

function listMovedEntries(
  source: StoredAccount,
  target: StoredAccount,
): RecordEntry[] {
  const isSourcePreferred = target.ownerId === SIGNED_OUT_OWNER_ID;
  const referencedIds = collectReferencedIds(source);
  const metadata = {
    ownerId: target.ownerId,
    updatedAt: LOWEST_UPDATED_AT,
    syncState: 'local',
  };
  return COLLECTIONS.flatMap(collection =>
    [...source.records[collection].values()]
      .filter(({ id, deleted }) => {
        const targetRecord = target.records[collection].get(id);
        return targetRecord === undefined || isSourcePreferred
          ? !deleted || referencedIds.has(id)
          : isUnsyncedCopy(targetRecord);
      })
      .map(
        record =>
          ({ collection, record: { ...record, ...metadata } }) as RecordEntry,
      ),
  );
}

/** An interrupted move leaves such copies, and the user can edit the originals before the next move. */
function isUnsyncedCopy({
  id,
  syncState,
  updatedAt,
}: RecordEntry['record']): boolean {
  return (
    id !== PROFILE_ID &&
    updatedAt === LOWEST_UPDATED_AT &&
    syncState !== 'synced'
  );
}

/**
 * Returns the ids whose tombstones move too. A friend's holds the name that old
 * bills display. An expense's keeps another version of its bill from adding one.
 */
function collectReferencedIds({
  records,
  values,
  draft,
}: StoredAccount): Set<string> {
  const bills = listActiveRecords(records.bills);
  return new Set([
    ...bills.map(bill => getBillExpenseId(bill.id)),
    ...bills.flatMap(bill => bill.personIds),
    ...listActiveRecords(records.repayments).map(({ personId }) => personId),
    ...[draft, ...values.deferredDrafts].flatMap(bill => bill?.personIds ?? []),
  ]);
}

/** Returns the values that `source` has stored and `target` has not. */
function getMovedValues(
  source: StoredAccount,
  target: StoredAccount,
): Partial<AccountValues> {
  const names = Object.keys(DEFAULT_ACCOUNT_VALUES) as (keyof AccountValues)[];
  return Object.fromEntries(
    names
      .filter(
        name =>
          !UNMOVED_VALUE_NAMES.has(name) &&
          source.values[name] !== DEFAULT_ACCOUNT_VALUES[name] &&
          target.values[name] === DEFAULT_ACCOUNT_VALUES[name],
      )
      .map(name => [name, source.values[name]]),
  );
}
