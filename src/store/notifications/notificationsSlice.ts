import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalNotification } from '../../services/notifications';
import type { PermissionStatus } from '../../services/permission';
import { accountLoaded } from '../session/accountLoaded';

interface NotificationsState {
  /** Null until the system has reported it. */
  permission: PermissionStatus | null;
  /** Budget alerts that the interface has yet to display. */
  pendingAlerts: LocalNotification[];
}

const initialState: NotificationsState = {
  permission: null,
  pendingAlerts: [],
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    alertsDisplayed(state): void {
      state.pendingAlerts = [];
    },
    alertsRaised(state, action: PayloadAction<LocalNotification[]>): void {
      state.pendingAlerts.push(...action.payload);
    },
    permissionChecked(
      state,
      { payload: status }: PayloadAction<PermissionStatus>,
    ): void {
      // On Android a check reports a blocked permission as requestable.
      if (state.permission !== 'blocked' || status !== 'requestable') {
        state.permission = status;
      }
    },
    permissionRequested(state, action: PayloadAction<PermissionStatus>): void {
      state.permission = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountLoaded, state => {
      state.pendingAlerts = [];
    }),
  selectors: {
    selectNotificationPermission: (state): PermissionStatus | null =>
      state.permission,
    selectPendingAlerts: (state): LocalNotification[] => state.pendingAlerts,
  },
});

export const {
  alertsDisplayed,
  alertsRaised,
  permissionChecked,
  permissionRequested,
} = notificationsSlice.actions;
export const { selectNotificationPermission, selectPendingAlerts } =
  notificationsSlice.selectors;
