import { readFile } from 'node:fs/promises';
import type { OcrPage } from '../../functions/src/scan/ocrPage';
import { parseReceipt } from '../../functions/src/scan/parser/parseReceipt';
import { toLocalDate } from '../../src/domain/dates';
import type { LabelledImage } from './labelledImages';
import type { ScanSample } from './metrics';

type OcrEngine = (image: Buffer) => Promise<OcrPage>;

export interface TimedSample extends ScanSample {
  file: string;
  /** Decoding, OCR and parsing. */
  durationMs: number;
  /** The peak resident size of the process so far. */
  peakMegabytes: number;
}

async function measureScan(
  readPage: OcrEngine,
  { file, label }: LabelledImage,
): Promise<TimedSample> {
  const localDate = toLocalDate(Date.now());
  const image = await readFile(file);
  const startTime = performance.now();
  const page = await readPage(image);
  const result = parseReceipt(page, {
    defaultCurrency: label.currency,
    localDate,
  });
  const durationMs = performance.now() - startTime;
  const { currency } = parseReceipt(page, {
    defaultCurrency: 'THB',
    localDate,
  });
  return {
    file,
    label,
    result,
    inferredCurrency: currency,
    durationMs,
    // `maxRSS` is in kilobytes.
    peakMegabytes: Math.round(process.resourceUsage().maxRSS / 1024),
  };
}

/** Warms the engine up, then makes `scanCount` scans, one at a time, cycling through `images`. */
export async function measureEngine(
  readPage: OcrEngine,
  images: LabelledImage[],
  scanCount: number,
): Promise<TimedSample[]> {
  await measureScan(readPage, images[0]);
  const samples: TimedSample[] = [];
  for (let index = 0; index < scanCount; index++) {
    samples.push(await measureScan(readPage, images[index % images.length]));
  }
  return samples;
}
