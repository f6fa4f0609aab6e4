import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { toLocalDate } from '../../domain/dates';
import type { Language } from '../../domain/language';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** The clock, at most a minute old, so that selectors stay pure. */
  now: number;
  /** The phone's own language and currency, which apply until the user chooses others. */
  language: Language;
  currency: string;
}

const initialState: DeviceState = {
  isOnline: true,
  isForeground: true,
  now: 0,
  language: 'en',
  currency: 'THB',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, action: PayloadAction<Partial<DeviceState>>): void {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectIsOnline: (state): boolean => state.isOnline,
    selectIsForeground: (state): boolean => state.isForeground,
    selectNow: (state): number => state.now,
    selectToday: createSelector((state: DeviceState) => state.now, toLocalDate),
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const { selectIsForeground, selectIsOnline, selectNow, selectToday } =
  deviceSlice.selectors;
