import type { HistoryRecord } from '../../domain/balances';
import type { RootState } from '../rootReducer';

const EMPTY_HISTORY: HistoryRecord[] = [];

/** The records that make up one friend's balances, newest first. */
export function selectFriendHistory(
  state: RootState,
  personId: string,
): readonly HistoryRecord[] {
  return state.indexes.historyByFriend.get(personId) ?? EMPTY_HISTORY;
}
