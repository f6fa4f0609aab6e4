/** Scores scan results against labels. Amounts are in minor units. */
import { distance } from 'fastest-levenshtein';
import { computeMean } from '../../functions/src/scan/ocr/statistics';
import { computeMismatch, computeTotal } from '../../src/domain/billTotals';
import { sumAmounts } from '../../src/domain/money';
import type { ScannedReceipt } from '../../src/domain/scan';
import type { ReceiptLabel } from './receiptLabel';

export interface ScanSample {
  label: ReceiptLabel;
  /** The result with `defaultCurrency` set to the label's currency. */
  result: ScannedReceipt;
  /** The result's currency with `defaultCurrency` set to THB. */
  inferredCurrency: string;
}

export interface Metric {
  name: string;
  /** From 0 to 1, or null when `sampleCount` is 0. */
  value: number | null;
  /** The number of receipts or items that `value` covers. */
  sampleCount: number;
}

const AMOUNT_FIELDS = [
  'tax',
  'serviceCharge',
  'discount',
  'roundingAdjustment',
  'total',
] as const;
/** The tag of an image whose merchant, date and currency were blurred. */
const REDACTED_HEADER_TAG = 'redacted-header';
const MIN_MERCHANT_SIMILARITY = 0.7;
const THAI_LETTER = /\p{Script=Thai}/u;

export function computeMetrics(samples: ScanSample[]): Metric[] {
  const nameScores = samples.flatMap(scoreItemNames);
  const thaiNameScores = nameScores.filter(({ name }) =>
    THAI_LETTER.test(name),
  );
  const headerSamples = samples.filter(
    ({ label }) => !label.tags?.includes(REDACTED_HEADER_TAG),
  );
  return [
    averageScores('Exact', samples, isExact),
    averageScores(
      'Total',
      samples,
      ({ label, result }) => label.total === result.total,
    ),
    computeItemF1(samples),
    averageScores('Silent error', samples, isSilentError),
    averageScores(
      'Names, Latin',
      nameScores.filter(({ name }) => !THAI_LETTER.test(name)),
      ({ similarity }) => similarity ?? 0,
    ),
    averageScores(
      'Names, Thai',
      thaiNameScores,
      ({ similarity }) => similarity ?? 0,
    ),
    averageScores(
      'Exact Thai names',
      thaiNameScores,
      ({ similarity }) => similarity === 1,
    ),
    averageScores(
      'Date',
      headerSamples.filter(({ label }) => label.date !== null),
      ({ label, result }) => label.date === result.date,
    ),
    averageScores(
      'Merchant',
      headerSamples.filter(({ label }) => label.merchant !== null),
      ({ label, result }) =>
        computeSimilarity(label.merchant ?? '', result.merchant ?? '') >=
        MIN_MERCHANT_SIMILARITY,
    ),
    averageScores(
      'Currency',
      headerSamples,
      ({ label, inferredCurrency }) => label.currency === inferredCurrency,
    ),
  ];
}

/** Scores the results of images that have no items. */
export function computeNoItemsMetric(results: ScannedReceipt[]): Metric {
  return averageScores('No items', results, ({ items }) => items.length === 0);
}

/** True when no amount needs correction. */
export function isExact(sample: ScanSample): boolean {
  const { label, result } = sample;
  return (
    AMOUNT_FIELDS.every(field => label[field] === result[field]) &&
    label.items.length === result.items.length &&
    countMatchedItems(sample) === label.items.length
  );
}

/** True when an amount is wrong, with neither a mismatch warning nor a `needsReview` row. */
function isSilentError(sample: ScanSample): boolean {
  const { result } = sample;
  const hasMismatchWarning =
    result.total !== null &&
    computeMismatch(computeTotal(result), result.total) !== 0;
  return (
    !isExact(sample) &&
    !hasMismatchWarning &&
    !result.items.some(item => item.needsReview)
  );
}

function computeItemF1(samples: ScanSample[]): Metric {
  const matchedCount = sumAmounts(samples.map(countMatchedItems));
  const labelledCount = samples.flatMap(({ label }) => label.items).length;
  const scannedCount = samples.flatMap(({ result }) => result.items).length;
  return {
    name: 'Item F1',
    value:
      labelledCount === 0
        ? null
        : (2 * matchedCount) / (labelledCount + scannedCount),
    sampleCount: labelledCount,
  };
}

function countMatchedItems(sample: ScanSample): number {
  return scoreItemNames(sample).filter(({ similarity }) => similarity !== null)
    .length;
}

/**
 * Pairs each labelled item with the first unpaired scanned item of the same
 * line total. `similarity` is null for an item that has no such pair.
 */
function scoreItemNames({
  label,
  result,
}: ScanSample): { name: string; similarity: number | null }[] {
  const unpairedItems = [...result.items];
  return label.items.map(({ name, lineTotal }) => {
    const index = unpairedItems.findIndex(item => item.lineTotal === lineTotal);
    if (index < 0) {
      return { name, similarity: null };
    }
    const [scannedItem] = unpairedItems.splice(index, 1);
    return { name, similarity: computeSimilarity(name, scannedItem.name) };
  });
}

/** 1 − edit distance ÷ longer length, ignoring case and spaces. */
function computeSimilarity(expected: string, actual: string): number {
  const [first, second] = [expected, actual].map(text =>
    text.normalize('NFKC').toLowerCase().replace(/\s/g, ''),
  );
  return 1 - distance(first, second) / Math.max(first.length, second.length, 1);
}

function averageScores<T>(
  name: string,
  entries: T[],
  getScore: (entry: T) => number | boolean,
): Metric {
  const scores = entries.map(entry => Number(getScore(entry)));
  return {
    name,
    value: entries.length === 0 ? null : computeMean(scores),
    sampleCount: entries.length,
  };
}
