import { InvalidImageError } from '../../InvalidImageError';
import { buildBoxes } from './buildBoxes';
import { cropBox } from '../image/cropBox';
import { findRegions } from './findRegions';
import type { GreyImage } from '../image/greyImage';
import type { Network } from '../models/ocrModels';
import { toImagePoint, type OrientedBox } from '../orientedBox';

/** The box height, in pixels of its input, at which the detector is most accurate. */
export const IDEAL_TEXT_HEIGHT = 24;
const SIDE_MULTIPLE = 32;
/** The least sum of scores in a region. A textured table gives many weaker specks. */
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

/** Finds the text in `area`, which the detector sees scaled to about `pixelCount` pixels. */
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
  const cores = regions.map(region =>
    region.map(({ x, y }) =>
      toImagePoint(area, {
        x: ((x + 0.5) / width - 0.5) * area.width,
        y: ((y + 0.5) / height - 0.5) * area.height,
      }),
    ),
  );
  return buildBoxes(cores, area.height / height);
}
