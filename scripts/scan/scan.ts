/** Reads receipt photos without the emulator, and prints one JSON line for each. */
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createReceiptReader } from '../../functions/src/scan/readReceipt';
import { isCurrencyCode } from '../../src/domain/currency';
import { isValidDate, toLocalDate } from '../../src/domain/dates';
import { runMain } from '../dev/runMain';
import { MODEL_DIRECTORY } from './modelDirectory';

const USAGE =
  'Usage: npm run -s scan -- [--currency THB] [--date YYYY-MM-DD] <image>…';

runMain(async () => {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      currency: { type: 'string', default: 'THB' },
      date: { type: 'string', default: toLocalDate(Date.now()) },
    },
  });
  if (files.length === 0) {
    throw new Error(USAGE);
  }
  if (!isCurrencyCode(values.currency)) {
    throw new Error(`--currency ${values.currency} is not an ISO 4217 code.`);
  }
  if (!isValidDate(values.date)) {
    throw new Error(`--date ${values.date} is not a YYYY-MM-DD date.`);
  }

  const readReceipt = await createReceiptReader(MODEL_DIRECTORY);
  for (const file of files) {
    try {
      const image = await readFile(file);
      const startTime = performance.now();
      const receipt = await readReceipt(image, {
        defaultCurrency: values.currency,
        localDate: values.date,
      });
      const durationMs = Math.round(performance.now() - startTime);
      console.log(JSON.stringify({ file, durationMs, ...receipt }));
    } catch (error) {
      console.log(JSON.stringify({ file, error: String(error) }));
      process.exitCode = 1;
    }
  }
});
