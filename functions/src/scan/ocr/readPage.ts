import { InvalidImageError } from '../InvalidImageError';
import type { OcrPage, TextBox } from '../ocrPage';
import { dropBackgroundText } from './detection/dropBackgroundText';
import { locateText } from './detection/locateText';
import { decodeImage } from './image/decodeImage';
import { groupRows } from './layout/groupRows';
import type { OcrModels } from './models/ocrModels';
import { getLeft, getRight, type OrientedBox } from './orientedBox';
import { correctSpelling } from './recognition/correctSpelling';
import {
  computeConfidence,
  isVisible,
  joinGlyphs,
  type Glyph,
} from './recognition/glyph';
import { listAlternatives } from './recognition/listAlternatives';
import { readBox } from './recognition/readBox';

interface RecognizedBox extends OrientedBox {
  glyphs: Glyph[];
}

/** In box heights, to which recognition time is proportional: about 250 full rows. */
const MAX_TEXT_LENGTH = 4500;
/** In box heights. Fewer glyphs than this spacing implies come from a logo, barcode or rule. */
const MAX_GLYPH_SPACING = 3;
const MIN_BOX_CONFIDENCE = 0.5;

function checkTextLength(boxes: OrientedBox[]): void {
  const length = boxes.reduce((sum, box) => sum + box.width / box.height, 0);
  if (length > MAX_TEXT_LENGTH) {
    throw new InvalidImageError(
      `The image has ${Math.round(length)} line heights of text; the limit is ${MAX_TEXT_LENGTH}.`,
    );
  }
}

function isText({ glyphs, width, height }: RecognizedBox): boolean {
  return (
    computeConfidence(glyphs) >= MIN_BOX_CONFIDENCE &&
    glyphs.filter(isVisible).length * MAX_GLYPH_SPACING >= width / height
  );
}

function toTextBox(box: RecognizedBox): TextBox {
  return {
    text: joinGlyphs(box.glyphs),
    alternatives: listAlternatives(box.glyphs),
    confidence: computeConfidence(box.glyphs),
    left: Math.round(getLeft(box)),
    top: Math.round(box.y - box.height / 2),
    right: Math.round(getRight(box)),
    bottom: Math.round(box.y + box.height / 2),
  };
}

/**
 * Reads the rows of text in a photo.
 * @throws InvalidImageError, also for more text than a receipt can hold.
 */
export async function readPage(
  models: OcrModels,
  bytes: Buffer,
  signal?: AbortSignal,
): Promise<OcrPage> {
  const photo = await decodeImage(bytes);
  signal?.throwIfAborted();
  const { image, rotation, boxes } = await locateText(models, photo);
  checkTextLength(boxes);
  const recognizedBoxes: RecognizedBox[] = [];
  for (const box of dropBackgroundText(image, boxes)) {
    signal?.throwIfAborted();
    const glyphs = await readBox(models, image, box);
    recognizedBoxes.push({
      ...box,
      glyphs: correctSpelling(glyphs, models.thaiLexicon),
    });
  }
  const rows = groupRows(recognizedBoxes.filter(isText));
  return {
    width: image.width,
    height: image.height,
    rotation,
    rows: rows.map(row => ({ boxes: row.map(toTextBox) })),
  };
}
