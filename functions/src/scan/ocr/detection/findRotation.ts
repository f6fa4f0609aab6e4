import type { PhotoRotation } from '../../../../../src/domain/records/bill';
import { isVisible } from '../recognition/glyph';
import type { GreyImage } from '../image/greyImage';
import type { OcrModels } from '../models/ocrModels';
import type { OrientedBox } from '../orientedBox';
import { recognizeThai } from '../recognition/recognizers';
import { computeMean } from '../statistics';

const SAMPLE_COUNT = 8;
/** In box heights. */
const MIN_SAMPLE_LENGTH = 2;
const MAX_SAMPLE_LENGTH = 5;
const CERTAIN_CONFIDENCE = 0.98;
/** Shares of certain glyphs. Upright text typically has 0.85, and inverted text 0.3. */
const MIN_UPRIGHT_SHARE = 0.72;
const MIN_LEGIBLE_SHARE = 0.2;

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

  async function measureCertainShare(extraAngle: number): Promise<number> {
    const readings = await Promise.all(
      samples.map(box =>
        recognizeThai(models, image, { ...box, angle: box.angle + extraAngle }),
      ),
    );
    const glyphs = readings.flat().filter(isVisible);
    return computeMean(
      glyphs.map(glyph => Number(glyph.confidence > CERTAIN_CONFIDENCE)),
    );
  }

  const share = await measureCertainShare(0);
  const invertedShare =
    share < MIN_UPRIGHT_SHARE ? await measureCertainShare(Math.PI) : 0;
  const [rotation, invertedRotation] = isSideways
    ? ([90, 270] as const)
    : ([0, 180] as const);
  return {
    rotation: invertedShare > share ? invertedRotation : rotation,
    isLegible: Math.max(share, invertedShare) >= MIN_LEGIBLE_SHARE,
  };
}
