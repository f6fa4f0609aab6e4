import * as v from 'valibot';
import { FREE_SCAN_COUNT } from './limits';
import { countSchema, monthSchema } from './records/fields';

/** Asia/Bangkok is UTC+7 all year. */
const BANGKOK_UTC_OFFSET_MS = 7 * 60 * 60 * 1000;

/** The number of free scans that an account has used in one quota month. */
export const scanUsageSchema = v.object({
  month: monthSchema,
  scanCount: countSchema,
});

export type ScanUsage = v.InferOutput<typeof scanUsageSchema>;

/** Returns the calendar month in Asia/Bangkok that contains the timestamp `now`. */
export function getQuotaMonth(now: number): string {
  return new Date(now + BANGKOK_UTC_OFFSET_MS).toISOString().slice(0, 7);
}

export function getRemainingScanCount(
  usage: ScanUsage | null,
  now: number,
): number {
  const scanCount = usage?.month === getQuotaMonth(now) ? usage.scanCount : 0;
  return Math.max(0, FREE_SCAN_COUNT - scanCount);
}
