import { cropBox } from './cropBox';
import { decodeFrames, splitFrames } from './decodeFrames';
import type { GreyImage } from './greyImage';
import type { OcrModels } from './models/ocrModels';
import type { OrientedBox } from './orientedBox';
import { createReading, type Reading } from './reading';

const LATIN_HEIGHT = 48;
const FRAME_WIDTH = 8;
const LATIN_STRETCH = 1;
const LATIN_MARGIN = 0.1;
const MAX_FRAME_COUNT = 300;

export async function readLatin(
  { latinRecognizer, latinAlphabet }: OcrModels,
  image: GreyImage,
  box: OrientedBox,
): Promise<Reading> {
  const area = { ...box, width: box.width + 2 * LATIN_MARGIN * box.height };
  const aspectRatio = area.width / area.height;
  const frameCount = Math.min(
    MAX_FRAME_COUNT,
    Math.ceil((aspectRatio * LATIN_STRETCH * LATIN_HEIGHT) / FRAME_WIDTH),
  );
  const line = cropBox(image, area, frameCount * FRAME_WIDTH, LATIN_HEIGHT);
  const frames = splitFrames(await latinRecognizer(line), latinAlphabet.length);
  return createReading(
    decodeFrames(frames).map(({ classIndex, frameIndex, confidence }) => ({
      text: latinAlphabet[classIndex],
      confidence,
      position: ((frameIndex + 0.5) / frameCount) * aspectRatio - LATIN_MARGIN,
    })),
  );
}
