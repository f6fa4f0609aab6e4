import path from 'node:path';
import { computeMedian } from '../../functions/src/scan/ocr/statistics';
import type { TimedSample } from './measureEngine';
import {
  computeMetrics,
  computeNoItemsMetric,
  isExact,
  type Metric,
} from './metrics';

const NAME_WIDTH = 18;
const CELL_WIDTH = 14;

function hasItems({ label }: TimedSample): boolean {
  return label.items.length > 0;
}

/** Returns all receipts, the Thai ones and the others. */
function groupReceipts(samples: TimedSample[]): TimedSample[][] {
  const receipts = samples.filter(hasItems);
  return [
    receipts,
    receipts.filter(({ label }) => label.currency === 'THB'),
    receipts.filter(({ label }) => label.currency !== 'THB'),
  ];
}

/** Returns the median of each group, or 0 for a group without receipts. */
function computeMedianDurations(samples: TimedSample[]): number[] {
  return groupReceipts(samples).map(group =>
    computeMedian(group.map(sample => sample.durationMs)),
  );
}

function formatRow(name: string, cells: string[]): string {
  const paddedCells = cells.map(cell => cell.padEnd(CELL_WIDTH));
  return [name.padEnd(NAME_WIDTH), ...paddedCells].join('').trimEnd();
}

function formatMetric({ value, sampleCount }: Metric): string {
  return value === null ? '-' : `${value.toFixed(3)} (${sampleCount})`;
}

/** A table of one engine's metrics, each with its sample count in parentheses. */
export function formatMetrics(
  engineName: string,
  samples: TimedSample[],
): string {
  const columns = groupReceipts(samples).map(computeMetrics);
  const noItemsMetric = computeNoItemsMetric(
    samples.filter(sample => !hasItems(sample)).map(sample => sample.result),
  );
  return [
    formatRow(engineName, ['All', 'Thai', 'Other']),
    ...columns[0].map(({ name }, index) =>
      formatRow(
        name,
        columns.map(metrics => formatMetric(metrics[index])),
      ),
    ),
    formatRow(noItemsMetric.name, [formatMetric(noItemsMetric)]),
    formatRow(
      'Median time',
      computeMedianDurations(samples).map(durationMs =>
        durationMs > 0 ? `${Math.round(durationMs)} ms` : '-',
      ),
    ),
  ].join('\n');
}

export function formatSpeedup(
  samples: TimedSample[],
  baselineSamples: TimedSample[],
): string {
  const baselineDurations = computeMedianDurations(baselineSamples);
  return formatRow(
    'Speed-up',
    computeMedianDurations(samples).map((durationMs, index) =>
      durationMs > 0
        ? `${(baselineDurations[index] / durationMs).toFixed(1)}×`
        : '-',
    ),
  );
}

/** Memory is stable when the peak halfway through is close to the final one. */
export function formatMemory(samples: TimedSample[]): string {
  const peaks = [Math.ceil(samples.length / 2), samples.length].map(
    count => `${samples[count - 1].peakMegabytes} MB after ${count} scans`,
  );
  return formatRow('Peak memory', [peaks.join(', ')]);
}

export function formatInexactFiles(samples: TimedSample[]): string {
  const names = samples
    .filter(sample => hasItems(sample) && !isExact(sample))
    .map(sample => path.basename(sample.file));
  return formatRow('Not exact', [names.join(' ') || 'none']);
}
