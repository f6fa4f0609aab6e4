import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getNextSummary } from '../../domain/spending/summarySchedule';
import { selectNow } from '../device/deviceSlice';
import { selectPreferences } from '../preferences/preferenceSelectors';
import type { RootState } from '../rootReducer';
import type { AppThunk, StartListening } from '../thunk';
import {
  createSummaryNotification,
  getSummaryNotificationId,
} from './notificationContent';
import { selectNotificationPermission } from './notificationsSlice';

const selectSummaryMonth = createSelector(
  selectNow,
  now => getNextSummary(now).month,
  { memoize: lruMemoize },
);

/** Everything on which the scheduled summary depends. */
const INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  state => state.records.expenses,
  state => state.session.ownerId,
  selectNotificationPermission,
  selectPreferences,
  selectSummaryMonth,
];

/** A scheduled notification has fixed text, so each change to its inputs schedules it again. */
export function listenForSummaryChanges(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previousState) =>
      state.session.status === 'ready' &&
      selectNotificationPermission(state) !== null &&
      INPUT_SELECTORS.some(select => select(previousState) !== select(state)),
    effect: (_, { dispatch }) => dispatch(scheduleMonthlySummary()),
  });
}

function scheduleMonthlySummary(): AppThunk<Promise<void>> {
  return (_, getState, { clock, getMutex, notifications }) =>
    getMutex('monthlySummary').runExclusive(async () => {
      const { month, timestamp } = getNextSummary(clock.now());
      // Cancelling first leaves no outdated summary if scheduling fails.
      await notifications.cancel(getSummaryNotificationId(month));

      const state = getState();
      const isEnabled =
        selectPreferences(state).monthlySummary &&
        selectNotificationPermission(state) === 'granted';
      const summary = isEnabled
        ? createSummaryNotification(state, month)
        : null;
      if (summary !== null) {
        await notifications.schedule(summary, timestamp);
      }
    });
}
