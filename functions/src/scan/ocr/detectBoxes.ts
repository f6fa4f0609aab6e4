import type { Region } from 'sharp';
import { InvalidImageError } from '../InvalidImageError';
import { buildBoxes } from './buildBoxes';
import { findRegions } from './findRegions';
import { resizeArea, type GreyImage } from './greyImage';
import type { Network } from './models/ocrModels';
import type { OrientedBox } from './orientedBox';

const SIDE_MULTIPLE = 32;
const PIXEL_THRESHOLD = 0.3;
const MIN_REGION_PIXEL_COUNT = 4;
/** Bounds the later steps, which compare pairs of boxes. */
const MAX_REGION_COUNT = 1500;

/** Finds the text in `area`, which the detector sees scaled to about `pixelCount` pixels. */
export async function detectBoxes(
  detector: Network,
  image: GreyImage,
  area: Region,
  pixelCount: number,
): Promise<OrientedBox[]> {
  const scale = Math.sqrt(pixelCount / (area.width * area.height));
  const [width, height] = [area.width, area.height].map(side => {
    const length = Math.min(side * scale, pixelCount / SIDE_MULTIPLE);
    return SIDE_MULTIPLE * Math.max(1, Math.round(length / SIDE_MULTIPLE));
  });
  const scores = await detector(await resizeArea(image, area, width, height));
  const cores = findRegions(scores, width, PIXEL_THRESHOLD)
    .filter(region => region.length >= MIN_REGION_PIXEL_COUNT)
    .map(region =>
      region.map(({ x, y }) => ({
        x: area.left + ((x + 0.5) * area.width) / width,
        y: area.top + ((y + 0.5) * area.height) / height,
      })),
    );
  if (cores.length > MAX_REGION_COUNT) {
    throw new InvalidImageError(
      `The image has ${cores.length} text regions; the limit is ${MAX_REGION_COUNT}.`,
    );
  }
  return buildBoxes(cores, area.height / height);
}
