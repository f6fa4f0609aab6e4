import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ReceiptLabel } from './metrics';

export interface LabelledImage {
  file: string;
  label: ReceiptLabel;
}

const IMAGE_EXTENSION = /\.(jpe?g|png|webp)$/i;

/** The label of an image without items may omit every field. */
function readLabel(labelFile: string): ReceiptLabel {
  const label = JSON.parse(readFileSync(labelFile, 'utf8'));
  return { currency: 'THB', items: [], ...label };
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
