import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { type ReceiptLabel, receiptLabelSchema } from './receiptLabel';

export interface LabelledImage {
  file: string;
  label: ReceiptLabel;
}

const IMAGE_EXTENSION = /\.(jpe?g|png|webp)$/i;

const labelFileSchema = v.pipe(v.string(), v.parseJson(), receiptLabelSchema);

function readLabel(labelFile: string): ReceiptLabel {
  const result = v.safeParse(labelFileSchema, readFileSync(labelFile, 'utf8'));
  if (!result.success) {
    throw new Error(
      `${labelFile} is not a valid label:\n${v.summarize(result.issues)}`,
    );
  }
  return result.output;
}

/** Lists the images under `directory` that have a JSON label of the same name. */
export function listLabelledImages(directory: string): LabelledImage[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => IMAGE_EXTENSION.test(name))
    .sort()
    .flatMap(name => {
      const file = path.join(directory, name);
      const labelFile = file.replace(IMAGE_EXTENSION, '.json');
      return existsSync(labelFile)
        ? [{ file, label: readLabel(labelFile) }]
        : [];
    });
}
