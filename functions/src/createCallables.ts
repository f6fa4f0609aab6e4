import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { deleteAccount } from './account/deleteAccount';
import { verifyPurchase } from './billing/verifyPurchase';
import type { Dependencies } from './Dependencies';
import {
  deletePhoto,
  downloadPhoto,
  uploadPhoto,
} from './photos/photoHandlers';
import { type Caller, getCaller } from './request';
import { InvalidImageError } from './scan/InvalidImageError';
import { scanReceipt } from './scan/scanReceipt';

const DEFAULT_OPTIONS: CallableOptions = {
  region: 'asia-southeast1',
  memory: '512MiB',
  maxInstances: 10,
};

type Handler = (
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
) => Promise<unknown>;

type Callable = CallableFunction<unknown, Promise<unknown>>;

type SecretsByCallable = Record<
  'verifyPurchase' | 'deleteAccount',
  CallableOptions['secrets']
>;

/** Returns the callables by name. Each one requires a signed-in caller. */
export function createCallables(
  dependencies: Dependencies,
  secrets: SecretsByCallable = { verifyPurchase: [], deleteAccount: [] },
): Record<string, Callable> {
  function createCallable(
    handleRequest: Handler,
    options?: CallableOptions,
  ): Callable {
    return onCall({ ...DEFAULT_OPTIONS, ...options }, async request => {
      try {
        return await handleRequest(
          dependencies,
          getCaller(request),
          request.data,
        );
      } catch (error) {
        if (error instanceof InvalidImageError) {
          throw new HttpsError('invalid-argument', error.message, {
            reason: 'invalidImage',
          });
        }
        throw error;
      }
    });
  }

  return {
    // One scan occupies both cores, so more scans need more instances.
    scanReceipt: createCallable(scanReceipt, {
      memory: '2GiB',
      cpu: 2,
      concurrency: 1,
      maxInstances: 30,
    }),
    uploadPhoto: createCallable(uploadPhoto, {
      memory: '1GiB',
      concurrency: 4,
    }),
    downloadPhoto: createCallable(downloadPhoto, { concurrency: 16 }),
    deletePhoto: createCallable(deletePhoto),
    verifyPurchase: createCallable(verifyPurchase, {
      secrets: secrets.verifyPurchase,
    }),
    deleteAccount: createCallable(deleteAccount, {
      secrets: secrets.deleteAccount,
      timeoutSeconds: 300,
    }),
  };
}
