import { type Functions, httpsCallable } from 'firebase/functions';
import * as v from 'valibot';
import { entitlementSchema } from '../../domain/entitlement';
import { SCAN_TIMEOUT_MS, scanResponseSchema } from '../../domain/scan';
import type { CloudFunctions } from '../cloud';
import {
  REQUEST_TIMEOUT_MS,
  runRequest,
  TRANSFER_TIMEOUT_MS,
} from './runRequest';

const ACCOUNT_DELETION_TIMEOUT_MS = 300_000;

const photoResponseSchema = v.object({ imageBase64: v.string() });

export function createCloudFunctions(client: Functions): CloudFunctions {
  function callFunction<T>(
    name: keyof CloudFunctions,
    request: unknown,
    responseSchema: v.GenericSchema<T>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<T> {
    // The SDK's own timeout starts only after it has refreshed the ID token.
    return runRequest(async () => {
      const callable = httpsCallable(client, name, { timeout: timeoutMs });
      const { data } = await callable(request);
      return v.parse(responseSchema, data);
    }, timeoutMs);
  }

  return {
    scanReceipt: request =>
      callFunction('scanReceipt', request, scanResponseSchema, SCAN_TIMEOUT_MS),

    async uploadPhoto(request) {
      await callFunction('uploadPhoto', request, v.null(), TRANSFER_TIMEOUT_MS);
    },

    async downloadPhoto(request) {
      const { imageBase64 } = await callFunction(
        'downloadPhoto',
        request,
        photoResponseSchema,
        TRANSFER_TIMEOUT_MS,
      );
      return imageBase64;
    },

    async deletePhoto(request) {
      await callFunction('deletePhoto', request, v.null());
    },

    verifyPurchase: proof =>
      callFunction('verifyPurchase', { proof }, entitlementSchema),

    async deleteAccount(request) {
      await callFunction(
        'deleteAccount',
        request,
        v.null(),
        ACCOUNT_DELETION_TIMEOUT_MS,
      );
    },
  };
}
