import type { PhotoRotation } from '../../../../../src/domain/records/bill';
import type { GreyImage } from '../image/greyImage';
import type { OcrModels } from '../models/ocrModels';
import type { OrientedBox } from '../orientedBox';
import { isVisible } from '../recognition/glyph';
import { recognizeThai } from '../recognition/recognizers';
import { computeMean } from '../statistics';

/** The number of boxes that are read in each direction. */
const SAMPLE_COUNT = 8;
/** In box heights. */
const MIN_SAMPLE_LENGTH = 2;
const MAX_SAMPLE_LENGTH = 5;
const HIGH_CONFIDENCE = 0.98;
/** Fractions of glyphs above `HIGH_CONFIDENCE`. Upright text typically has 0.85, and inverted text 0.3. */
const MIN_UPRIGHT_FRACTION = 0.72;
const MIN_LEGIBLE_FRACTION = 0.2;

function isElongated(box: OrientedBox): boolean {
  return box.width > MIN_SAMPLE_LENGTH * box.height;
}

/** Returns the same rectangle, read from bottom to top. */
function swapBoxAxes(box: OrientedBox): OrientedBox {
  return {
    ...box,
    width: box.height,
    height: box.width,
    angle: box.angle - Math.PI / 2,
  };
}

/** Returns the middle parts of evenly spaced boxes. */
function selectSamples(boxes: OrientedBox[]): OrientedBox[] {
  const count = Math.min(SAMPLE_COUNT, boxes.length);
  return Array.from({ length: count }, (_, index) => {
    const box = boxes[Math.floor(((index + 0.5) * boxes.length) / count)];
    const width = Math.min(box.width, MAX_SAMPLE_LENGTH * box.height);
    return { ...box, width, bend: [] };
  });
}

/** Mostly tall boxes mean a sideways photo; the direction that reads more confidently is upright. */
export async function findRotation(
  models: OcrModels,
  image: GreyImage,
  boxes: OrientedBox[],
): Promise<{ rotation: PhotoRotation; isLegible: boolean }> {
  const horizontalBoxes = boxes.filter(isElongated);
  const verticalBoxes = boxes.map(swapBoxAxes).filter(isElongated);
  const isSideways = verticalBoxes.length > horizontalBoxes.length;
  const samples = selectSamples(isSideways ? verticalBoxes : horizontalBoxes);

  async function measureConfidentFraction(extraAngle: number): Promise<number> {
    const readings = await Promise.all(
      samples.map(box =>
        recognizeThai(models, image, { ...box, angle: box.angle + extraAngle }),
      ),
    );
    const glyphs = readings.flat().filter(isVisible);
    return computeMean(
      glyphs.map(glyph => Number(glyph.confidence > HIGH_CONFIDENCE)),
    );
  }

  const fraction = await measureConfidentFraction(0);
  const invertedFraction =
    fraction < MIN_UPRIGHT_FRACTION
      ? await measureConfidentFraction(Math.PI)
      : 0;
  const [rotation, invertedRotation] = isSideways
    ? ([90, 270] as const)
    : ([0, 180] as const);
  return {
    rotation: invertedFraction > fraction ? invertedRotation : rotation,
    isLegible: Math.max(fraction, invertedFraction) >= MIN_LEGIBLE_FRACTION,
  };
}
