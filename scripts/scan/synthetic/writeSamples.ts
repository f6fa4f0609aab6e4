/** Regenerates dev/receipts. Usage: npx tsx scripts/scan/synthetic/writeSamples.ts */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runMain } from '../../dev/runMain';
import { photographReceipt, type PhotoStyle } from './photographReceipt';
import { renderReceipt } from './renderReceipt';
import {
  ENGLISH_RECEIPT,
  THAI_RECEIPT,
  type SampleReceipt,
} from './sampleReceipts';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../dev/receipts');

async function writeSample(
  name: string,
  { lines, label }: SampleReceipt,
  style: PhotoStyle,
): Promise<void> {
  const basePath = path.join(OUTPUT_DIRECTORY, name);
  const photo = await photographReceipt(await renderReceipt(lines), style);
  await writeFile(`${basePath}.jpg`, photo);
  await writeFile(`${basePath}.json`, `${JSON.stringify(label, null, 2)}\n`);
}

runMain(async () => {
  await writeSample('english', ENGLISH_RECEIPT, { angle: -2 });
  await writeSample('thai', THAI_RECEIPT, { angle: 1.5 });
});
