import { InvalidImageError } from '../../InvalidImageError';
import { cropBox } from '../image/cropBox';
import type { GreyImage } from '../image/greyImage';
import type { Network } from '../models/ocrModels';
import { toImagePoint, type OrientedBox } from '../orientedBox';
import { buildBoxes } from './buildBoxes';
import { findRegions } from './findRegions';

/** The box height, in pixels of its input, at which the detector is most accurate. */
const IDEAL_TEXT_HEIGHT = 24;
/** The detector halves its input five times, so each side must be a multiple of this. */
const SIDE_MULTIPLE = 32;
/** The least sum of scores in a region. A textured table gives many weaker regions. */
const MIN_REGION_SCORE = 4;
/** Bounds the later steps, which compare pairs of boxes. */
const MAX_REGION_COUNT = 1500;

/** Returns one side of an input of about `pixelCount` pixels, given its ratio to the other side. */
function computeSide(pixelCount: number, ratio: number): number {
  const side = Math.min(
    Math.sqrt(pixelCount * ratio),
    pixelCount / SIDE_MULTIPLE,
  );
  return SIDE_MULTIPLE * Math.max(1, Math.round(side / SIDE_MULTIPLE));
}

/** Returns the input size at which text of `textHeight` in `area` has the detector's ideal height. */
export function computeIdealPixelCount(
  area: OrientedBox,
  textHeight: number,
): number {
  return area.width * area.height * (IDEAL_TEXT_HEIGHT / textHeight) ** 2;
}

/**
 * Finds the text in `area`, which the detector sees widened by
 * `horizontalStretch` and scaled to about `pixelCount` pixels.
 * @throws InvalidImageError for more than `MAX_REGION_COUNT` regions.
 */
export async function detectBoxes(
  detector: Network,
  image: GreyImage,
  area: OrientedBox,
  pixelCount: number,
  horizontalStretch = 1,
): Promise<OrientedBox[]> {
  const aspectRatio = (horizontalStretch * area.width) / area.height;
  const width = computeSide(pixelCount, aspectRatio);
  const height = computeSide(pixelCount, 1 / aspectRatio);
  const scores = await detector(cropBox(image, area, width, height));
  const regions = findRegions(scores, width).filter(
    region =>
      region.reduce((sum, { x, y }) => sum + scores[y * width + x], 0) >=
      MIN_REGION_SCORE,
  );
  if (regions.length > MAX_REGION_COUNT) {
    throw new InvalidImageError(
      `The image has ${regions.length} text regions; the limit is ${MAX_REGION_COUNT}.`,
    );
  }
  const imageRegions = regions.map(region =>
    region.map(({ x, y }) =>
      toImagePoint(area, {
        x: ((x + 0.5) / width - 0.5) * area.width,
        y: ((y + 0.5) / height - 0.5) * area.height,
      }),
    ),
  );
  return buildBoxes(imageRegions, area.height / height);
}
