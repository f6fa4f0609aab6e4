import { v4 as createId } from 'uuid';
import { toLocalDate } from '../../domain/dates';
import { createDraftFromScan } from '../../domain/draft/createDraft';
import type { ScanResponse } from '../../domain/scan';
import {
  getErrorCode,
  type ServiceErrorCode,
} from '../../services/ServiceError';
import { selectIsOnline } from '../device/deviceSlice';
import { selectSelectedCurrency } from '../preferences/preferenceSelectors';
import type { AppThunk } from '../thunk';
import { openDraftWithPhoto } from './scanDrafts';
import { selectScanBlocker } from './scanSelectors';
import {
  type Scan,
  type ScanFailure,
  scanSettled,
  scanStarted,
  type ScanStatus,
  selectActiveScan,
} from './scanSlice';
import { storeRemainingScanCount } from './scanUsage';

type ScanInput = Omit<Scan, 'status'>;

const FAILURE_BY_ERROR_CODE: Partial<Record<ServiceErrorCode, ScanFailure>> = {
  denied: 'unauthenticated',
  invalidImage: 'invalidImage',
  rateLimit: 'rateLimit',
  scanQuota: 'scanQuota',
  timeout: 'timeout',
  unauthenticated: 'unauthenticated',
};

/** Scans a new photo and opens its draft. Never rejects: the active scan's `status` has the outcome. */
export function scanPhoto(imageBase64: string): AppThunk<Promise<void>> {
  return runScan({ requestId: createId(), imageBase64 });
}

/** Sends a failed scan again under the same `requestId`. */
export function retryScan(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const scan = selectActiveScan(getState());
    if (scan && scan.status !== 'running' && scan.status !== 'succeeded') {
      await dispatch(runScan(scan));
    }
  };
}

/** Retries a scan that failed for lack of a sign-in or of Premium, if the user now has it. */
export function resumeScan(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const status = selectActiveScan(getState())?.status;
    const wasBlocked = status === 'unauthenticated' || status === 'scanQuota';
    if (wasBlocked && selectScanBlocker(getState()) !== status) {
      await dispatch(retryScan());
    }
  };
}

function runScan(scan: ScanInput): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(scanStarted(scan));
    const status = selectIsOnline(getState())
      ? await dispatch(scanIntoDraft(scan))
      : 'offline';
    dispatch(scanSettled({ requestId: scan.requestId, status }));
  };
}

function scanIntoDraft(scan: ScanInput): AppThunk<Promise<ScanStatus>> {
  return async (dispatch, getState, { clock }) => {
    let response: ScanResponse;
    try {
      response = await dispatch(requestScan(scan));
    } catch (error) {
      const defaultFailure = selectIsOnline(getState())
        ? 'serverError'
        : 'offline';
      return FAILURE_BY_ERROR_CODE[getErrorCode(error)] ?? defaultFailure;
    }
    const draft = createDraftFromScan(response, toLocalDate(clock.now()));
    try {
      await dispatch(openDraftWithPhoto(scan.requestId, draft));
      return 'succeeded';
    } catch {
      return 'storageError';
    }
  };
}

/** Calls the function and stores the quota that it reports, also for a scan that was cancelled meanwhile. */
function requestScan({
  requestId,
  imageBase64,
}: ScanInput): AppThunk<Promise<ScanResponse>> {
  return async (dispatch, getState, { clock, functions }) => {
    const requestState = getState();
    try {
      const response = await functions.scanReceipt({
        requestId,
        imageBase64,
        defaultCurrency: selectSelectedCurrency(requestState),
        localDate: toLocalDate(clock.now()),
      });
      if (response.remainingScanCount !== null) {
        await dispatch(
          storeRemainingScanCount(requestState, response.remainingScanCount),
        );
      }
      return response;
    } catch (error) {
      if (getErrorCode(error) === 'scanQuota') {
        await dispatch(storeRemainingScanCount(requestState, 0));
      }
      throw error;
    }
  };
}
