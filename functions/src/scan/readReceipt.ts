import type { ScannedReceipt } from '../../../src/domain/scan';
import { loadModels } from './ocr/models/loadModels';
import { readPage } from './ocr/readPage';
import { parseReceipt } from './parser/parseReceipt';

/**
 * Reads a JPEG, PNG or WebP photo. Rejects with `InvalidImageError` for any
 * other input, and with the reason of `signal` once that is aborted.
 */
export type ReceiptReader = (
  image: Buffer,
  options: { defaultCurrency: string; localDate: string; signal?: AbortSignal },
) => Promise<ScannedReceipt>;

/** Loads the models once. `modelDirectory` is the path of functions/models. */
export async function createReceiptReader(
  modelDirectory: string,
): Promise<ReceiptReader> {
  const models = await loadModels(modelDirectory);
  return async (image, { signal, ...parseOptions }) =>
    parseReceipt(await readPage(models, image, signal), parseOptions);
}
