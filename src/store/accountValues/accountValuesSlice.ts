import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountLoaded } from '../session/accountLoaded';
import { type AccountValues, DEFAULT_ACCOUNT_VALUES } from './accountValues';

export const accountValuesSlice = createSlice({
  name: 'accountValues',
  initialState: DEFAULT_ACCOUNT_VALUES,
  reducers: {
    accountValuesStored(
      state,
      action: PayloadAction<Partial<AccountValues>>,
    ): void {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(accountLoaded, (_, action) => action.payload.values),
});

export const { accountValuesStored } = accountValuesSlice.actions;
