import type { PhotoRotation } from '../../../../src/domain/records/bill';
import { computeConfidence } from './glyph';
import type { GreyImage } from './greyImage';
import type { OcrModels } from './models/ocrModels';
import type { OrientedBox } from './orientedBox';
import { recognizeThai } from './recognizers';
import { computeMean } from './statistics';

const SAMPLE_COUNT = 7;
/** In box heights. */
const MIN_SAMPLE_LENGTH = 2;
const MAX_SAMPLE_LENGTH = 5;
/** Text read this confidently is not upside down. */
const UPRIGHT_CONFIDENCE = 0.93;
const LEGIBLE_CONFIDENCE = 0.7;

function isElongated(box: OrientedBox): boolean {
  return box.width > MIN_SAMPLE_LENGTH * box.height;
}

/** Returns the same rectangle, read from bottom to top. */
function turnBox(box: OrientedBox): OrientedBox {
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
  const verticalBoxes = boxes.map(turnBox).filter(isElongated);
  const isSideways = verticalBoxes.length > horizontalBoxes.length;
  const samples = selectSamples(isSideways ? verticalBoxes : horizontalBoxes);

  async function measureConfidence(extraAngle: number): Promise<number> {
    const readings = await Promise.all(
      samples.map(box =>
        recognizeThai(models, image, { ...box, angle: box.angle + extraAngle }),
      ),
    );
    return computeMean(readings.map(computeConfidence));
  }

  const confidence = await measureConfidence(0);
  const invertedConfidence =
    confidence < UPRIGHT_CONFIDENCE ? await measureConfidence(Math.PI) : 0;
    (globalThis as any).DBG = [confidence, invertedConfidence];
  const [rotation, invertedRotation] = isSideways
    ? ([90, 270] as const)
    : ([0, 180] as const);
  return {
    rotation: invertedConfidence > confidence ? invertedRotation : rotation,
    isLegible: Math.max(confidence, invertedConfidence) >= LEGIBLE_CONFIDENCE,
  };
}
