import type { OcrPage, TextBox } from '../ocrPage';
import { decodeImage } from './decodeImage';
import { detectBoxes } from './detectBoxes';
import { findRotation } from './findRotation';
import { rotateImage } from './greyImage';
import { groupRows } from './groupRows';
import type { OcrModels } from './models/ocrModels';
import type { OrientedBox } from './orientedBox';
import { readBox } from './readBox';
import type { Reading } from './reading';

function toTextBox(box: OrientedBox & Reading): TextBox {
  return {
    text: box.text,
    confidence: box.confidence,
    left: Math.round(box.x - box.width / 2),
    top: Math.round(box.y - box.height / 2),
    right: Math.round(box.x + box.width / 2),
    bottom: Math.round(box.y + box.height / 2),
  };
}

export async function readPage(
  models: OcrModels,
  bytes: Buffer,
  signal?: AbortSignal,
): Promise<OcrPage> {
  let image = await decodeImage(bytes);
  let boxes = await detectBoxes(models.detector, image);
  const rotation = await findRotation(models, image, boxes);
  if (rotation !== 0) {
    image = await rotateImage(image, rotation);
    boxes = await detectBoxes(models.detector, image);
  }
  const readBoxes = [];
  for (const box of boxes) {
    signal?.throwIfAborted();
    readBoxes.push({ ...box, ...(await readBox(models, image, box)) });
  }
  const rows = groupRows(readBoxes.filter(box => box.text !== '')).map(row => ({
    boxes: row.map(toTextBox),
  }));
  return { width: image.width, height: image.height, rotation, rows };
}
