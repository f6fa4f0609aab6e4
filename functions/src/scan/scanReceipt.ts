import { createHash, randomUUID } from 'node:crypto';
import {
  type Entitlement,
  isEntitlementActive,
} from '../../../src/domain/entitlement';
import {
  type ScannedReceipt,
  type ScanRequest,
  scanRequestSchema,
  type ScanResponse,
} from '../../../src/domain/scan';
import { getRemainingScanCount } from '../../../src/domain/scanQuota';
import { getAccountReferences } from '../account/accountDocuments';
import { runWithDeadline } from '../deadline';
import type { Dependencies } from '../Dependencies';
import { type Caller, parseRequest } from '../request';
import {
  countFreeScan,
  recordAttempt,
  releaseReservation,
  reserveFreeScan,
  type ScanAttempt,
} from './quotaState';
import { updateQuota } from './updateQuota';

/** Leaves 5 s of the app's `SCAN_TIMEOUT_MS` for the transfer and the transactions. */
const READ_TIMEOUT_MS = 25_000;

/** The image is part of `scanId`, so a reused `requestId` does not make another image free. */
function createAttempt({ requestId, imageBase64 }: ScanRequest): ScanAttempt {
  const hash = createHash('sha256').update(`${requestId}/`).update(imageBase64);
  return { attemptId: randomUUID(), scanId: hash.digest('hex') };
}

async function hasPremium(
  { firestore, getTime }: Dependencies,
  { uid }: Caller,
): Promise<boolean> {
  const snapshot = await getAccountReferences(firestore, uid).entitlement.get();
  const entitlement = snapshot.data() as Entitlement | undefined;
  return isEntitlementActive(entitlement ?? null, getTime());
}

function readRequestImage(
  { readReceipt }: Dependencies,
  { imageBase64, defaultCurrency, localDate }: ScanRequest,
): Promise<ScannedReceipt> {
  const image = Buffer.from(imageBase64, 'base64');
  return runWithDeadline(READ_TIMEOUT_MS, signal =>
    readReceipt(image, { defaultCurrency, localDate, signal }),
  );
}

async function runFreeScan(
  dependencies: Dependencies,
  caller: Caller,
  request: ScanRequest,
): Promise<ScanResponse> {
  const attempt = createAttempt(request);
  await updateQuota(dependencies, caller, (state, now) =>
    recordAttempt(reserveFreeScan(state, attempt, now), now),
  );

  let receipt: ScannedReceipt;
  try {
    receipt = await readRequestImage(dependencies, request);
  } catch (error) {
    await updateQuota(dependencies, caller, state =>
      releaseReservation(state, attempt),
    );
    throw error;
  }

  const usage = await updateQuota(dependencies, caller, state =>
    receipt.items.length > 0
      ? countFreeScan(state, attempt)
      : releaseReservation(state, attempt),
  );
  return {
    ...receipt,
    remainingScanCount: getRemainingScanCount(usage, dependencies.getTime()),
  };
}

export async function scanReceipt(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<ScanResponse> {
  const request = parseRequest(scanRequestSchema, data);
  if (!(await hasPremium(dependencies, caller))) {
    return runFreeScan(dependencies, caller, request);
  }
  await updateQuota(dependencies, caller, recordAttempt);
  const receipt = await readRequestImage(dependencies, request);
  return { ...receipt, remainingScanCount: null };
}
