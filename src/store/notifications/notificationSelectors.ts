import { selectPreferences } from '../preferences/preferenceSelectors';
import type { RootState } from '../rootReducer';
import { selectNotificationPermission } from './notificationsSlice';

export function selectIsAnyNotificationEnabled(state: RootState): boolean {
  const { budgetAlerts, monthlySummary } = selectPreferences(state);
  return budgetAlerts || monthlySummary;
}

export function selectShouldOfferNotifications(state: RootState): boolean {
  return (
    selectNotificationPermission(state) === 'requestable' &&
    selectIsAnyNotificationEnabled(state) &&
    !state.accountValues.hasAnsweredNotificationOffer
  );
}
