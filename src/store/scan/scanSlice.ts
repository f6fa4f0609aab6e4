import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ScanFailure =
  | 'offline'
  | 'timeout'
  | 'serverError'
  | 'rateLimit'
  | 'scanQuota'
  | 'unauthenticated'
  | 'invalidImage'
  | 'storageError';

export type ScanStatus = 'running' | 'succeeded' | ScanFailure;

export interface Scan {
  /** Shared by every attempt, so that the server counts the photo once. */
  requestId: string;
  imageBase64: string;
  status: ScanStatus;
}

interface ScanState {
  activeScan: Scan | null;
}

const initialState: ScanState = { activeScan: null };

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanStarted(state, action: PayloadAction<Omit<Scan, 'status'>>): void {
      state.activeScan = { ...action.payload, status: 'running' };
    },
    scanSettled(
      { activeScan },
      { payload }: PayloadAction<Pick<Scan, 'requestId' | 'status'>>,
    ): void {
      if (activeScan?.requestId === payload.requestId) {
        activeScan.status = payload.status;
      }
    },
    scanClosed(state): void {
      state.activeScan = null;
    },
  },
  selectors: {
    selectActiveScan: (state): Scan | null => state.activeScan,
  },
});

export const { scanClosed, scanSettled, scanStarted } = scanSlice.actions;
export const { selectActiveScan } = scanSlice.selectors;
