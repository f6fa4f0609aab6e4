import { findRegions } from './findRegions';
import { resizeImage, type GreyImage } from './greyImage';
import type { Network } from './models/ocrModels';
import {
  computeAxisAngle,
  fitBox,
  type OrientedBox,
  type Point,
} from './orientedBox';
import { estimateTextAngle, hasReliableAngle } from './textAngle';

const LONG_SIDE = 960;
const SIDE_MULTIPLE = 32;
const PIXEL_THRESHOLD = 0.3;
const REGION_THRESHOLD = 0.5;
const MIN_REGION_PIXEL_COUNT = 8;
const UNCLIP_RATIO = 1.6;

/** The detector marks only the core of each run of text; this restores its full size. */
function unclipBox(core: OrientedBox, pixelSize: number): OrientedBox {
  const width = core.width + pixelSize;
  const height = core.height + pixelSize;
  const margin = (UNCLIP_RATIO * width * height) / (width + height);
  return { ...core, width: width + margin, height: height + margin };
}

export async function detectBoxes(
  detector: Network,
  image: GreyImage,
): Promise<OrientedBox[]> {
  const scale = LONG_SIDE / Math.max(image.width, image.height);
  const [width, height] = [image.width, image.height].map(
    side =>
      Math.max(1, Math.round((side * scale) / SIDE_MULTIPLE)) * SIDE_MULTIPLE,
  );
  const scores = await detector(await resizeImage(image, width, height));
  const pixelWidth = image.width / width;
  const pixelHeight = image.height / height;
  const isText = (region: Point[]): boolean =>
    region.length >= MIN_REGION_PIXEL_COUNT &&
    region.reduce((sum, { x, y }) => sum + scores[y * width + x], 0) >=
      REGION_THRESHOLD * region.length;
  const regions = findRegions(scores, width, PIXEL_THRESHOLD)
    .filter(isText)
    .map(region =>
      region.map(({ x, y }) => ({
        x: (x + 0.5) * pixelWidth,
        y: (y + 0.5) * pixelHeight,
      })),
    );
  const boxes = regions.map(region =>
    unclipBox(fitBox(region, computeAxisAngle(region)), pixelHeight),
  );
  return boxes.map((box, index) =>
    hasReliableAngle(box) || box.height > 2 * box.width
      ? box
      : unclipBox(
          fitBox(regions[index], estimateTextAngle(boxes, box)),
          pixelHeight,
        ),
  );
}
