import type { ReceiptReader } from './readReceipt';

/**
 * Returns a reader that loads the OCR libraries and models at its first call.
 * Every function starts from the same bundle, and only `scanReceipt` needs them.
 */
export function createLazyReceiptReader(modelDirectory: string): ReceiptReader {
  let readerPromise: Promise<ReceiptReader> | null = null;

  async function loadReader(): Promise<ReceiptReader> {
    try {
      const { createReceiptReader } = await import('./readReceipt');
      return await createReceiptReader(modelDirectory);
    } catch (error) {
      readerPromise = null;
      throw error;
    }
  }

  return async (image, options) => {
    // On a cold instance, an invalid image is refused without waiting for the models.
    const { openImage } = await import('./openImage');
    await openImage(image);

    readerPromise ??= loadReader();
    const readReceipt = await readerPromise;
    return readReceipt(image, options);
  };
}
