/** Regenerates dev/receipts. Usage: npx tsx scripts/scan/synthetic/writeSamples.ts */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { photographReceipt } from './photographReceipt';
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
  angle: number,
): Promise<void> {
  const basePath = path.join(OUTPUT_DIRECTORY, name);
  const photo = await photographReceipt(await renderReceipt(lines), { angle });
  await writeFile(`${basePath}.jpg`, photo);
  await writeFile(`${basePath}.json`, `${JSON.stringify(label, null, 2)}\n`);
}

writeSample('english', ENGLISH_RECEIPT, -2);
writeSample('thai', THAI_RECEIPT, 1.5);
