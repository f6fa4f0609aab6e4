/** The transitions of a `scanUsage` document, as pure functions. */
import { HttpsError } from 'firebase-functions/https';
import { FREE_SCAN_COUNT } from '../../../src/domain/limits';
import { getQuotaMonth, type ScanUsage } from '../../../src/domain/scanQuota';

const RESERVATION_DURATION_MS = 60_000;
const RATE_LIMIT_WINDOW_MS = 60 * 60_000;
const MAX_ATTEMPT_COUNT = 60;

export interface ScanAttempt {
  /** Unique to one call. */
  attemptId: string;
  /** Shared by the calls that have the same `requestId` and the same image. */
  scanId: string;
}

export interface QuotaState extends ScanUsage {
  /** The scans in `scanCount`. Repeating one of them is free. */
  countedScanIds: string[];
  reservations: (ScanAttempt & { expiresAt: number })[];
  attemptTimes: number[];
}

/** Returns `stored` without the counts, reservations and attempts that have expired at `now`. */
export function getCurrentState(
  stored: Partial<QuotaState> | undefined,
  now: number,
): QuotaState {
  const {
    scanCount = 0,
    countedScanIds = [],
    reservations = [],
    attemptTimes = [],
  } = stored ?? {};
  const month = getQuotaMonth(now);
  const isSameMonth = stored?.month === month;
  return {
    month,
    scanCount: isSameMonth ? scanCount : 0,
    countedScanIds: isSameMonth ? countedScanIds : [],
    reservations: reservations.filter(({ expiresAt }) => expiresAt > now),
    attemptTimes: attemptTimes.filter(
      time => time > now - RATE_LIMIT_WINDOW_MS,
    ),
  };
}

export function recordAttempt(state: QuotaState, now: number): QuotaState {
  if (state.attemptTimes.length >= MAX_ATTEMPT_COUNT) {
    throw new HttpsError(
      'resource-exhausted',
      `The limit is ${MAX_ATTEMPT_COUNT} scan attempts an hour`,
      { reason: 'rateLimit' },
    );
  }
  return { ...state, attemptTimes: [...state.attemptTimes, now] };
}

export function reserveFreeScan(
  state: QuotaState,
  attempt: ScanAttempt,
  now: number,
): QuotaState {
  const reservations = [
    ...state.reservations,
    { ...attempt, expiresAt: now + RESERVATION_DURATION_MS },
  ];
  const pendingScanIds = new Set(
    reservations
      .map(({ scanId }) => scanId)
      .filter(scanId => !state.countedScanIds.includes(scanId)),
  );
  if (state.scanCount + pendingScanIds.size > FREE_SCAN_COUNT) {
    throw new HttpsError(
      'resource-exhausted',
      `The free tier has ${FREE_SCAN_COUNT} scans a month`,
      { reason: 'scanQuota' },
    );
  }
  return { ...state, reservations };
}

export function releaseReservation(
  state: QuotaState,
  attempt: ScanAttempt,
): QuotaState {
  return {
    ...state,
    reservations: state.reservations.filter(
      ({ attemptId }) => attemptId !== attempt.attemptId,
    ),
  };
}

export function countFreeScan(
  state: QuotaState,
  attempt: ScanAttempt,
): QuotaState {
  const released = releaseReservation(state, attempt);
  if (state.countedScanIds.includes(attempt.scanId)) {
    return released;
  }
  return {
    ...released,
    scanCount: state.scanCount + 1,
    countedScanIds: [...state.countedScanIds, attempt.scanId],
  };
}
