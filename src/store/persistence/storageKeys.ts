/** Every key of an account starts with `accounts/<ownerId>/`. */
import type { Collection } from '../../domain/records/collections';

/** Holds the `ownerId` to display at start-up, so that start-up does not wait for Auth. */
export const ACTIVE_OWNER_KEY = 'activeOwnerId';

export const PENDING_REMOVAL_KEY = 'pendingRemoval';

export function getAccountPrefix(ownerId: string): string {
  return `accounts/${ownerId}/`;
}

export function parseOwnerId(accountKey: string): string {
  return accountKey.split('/')[1];
}

export function getCollectionPrefix(
  ownerId: string,
  collection: Collection,
): string {
  return `${getAccountPrefix(ownerId)}${collection}/`;
}

export function getRecordKey(
  ownerId: string,
  collection: Collection,
  id: string,
): string {
  return getCollectionPrefix(ownerId, collection) + id;
}

export function getValueKey(ownerId: string, name: string): string {
  return `${getAccountPrefix(ownerId)}values/${name}`;
}

export function getDraftKey(ownerId: string): string {
  return `${getAccountPrefix(ownerId)}draft`;
}
