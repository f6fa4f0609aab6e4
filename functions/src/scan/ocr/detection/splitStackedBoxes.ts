import type { GreyImage } from '../image/greyImage';
import type { Network } from '../models/ocrModels';
import {
  measureTextAngle,
  measureTextHeight,
  toLocalPoint,
  type OrientedBox,
} from '../orientedBox';
import { computeIdealPixelCount, detectBoxes } from './detectBoxes';

/** The size of a box that may hold several lines, in typical text heights. */
const MIN_STACK_HEIGHT = 1.7;
const MIN_STACK_WIDTH = 1.3;
const MAX_STACK_WIDTH = 7;
/** Logos and QR codes have the same size, so the extra work is bounded. */
const MAX_STACK_COUNT = 6;
const MAX_PIXEL_COUNT = 100_000;
/** Widens each amount until the detector sees it as a horizontal line. */
const HORIZONTAL_STRETCH = 1.8;

function containsCenter(outer: OrientedBox, inner: OrientedBox): boolean {
  const { x, y } = toLocalPoint(outer, inner);
  return Math.abs(x) < outer.width / 2 && Math.abs(y) < outer.height / 2;
}

/**
 * The detector can take a tight column of short amounts for one vertical word.
 * Detecting such a box again, stretched sideways, separates its lines.
 */
export async function splitStackedBoxes(
  detector: Network,
  image: GreyImage,
  boxes: OrientedBox[],
): Promise<OrientedBox[]> {
  const textHeight = measureTextHeight(boxes);
  const angle = measureTextAngle(boxes);
  const stacks = boxes.filter(
    ({ width, height }) =>
      height > MIN_STACK_HEIGHT * textHeight &&
      width > MIN_STACK_WIDTH * textHeight &&
      width < MAX_STACK_WIDTH * textHeight,
  );
  let splitBoxes = boxes;
  for (const stack of stacks.slice(0, MAX_STACK_COUNT)) {
    const area = { ...stack, width: stack.width + textHeight, angle, bend: [] };
    const pixelCount =
      HORIZONTAL_STRETCH * computeIdealPixelCount(area, textHeight);
    const parts = await detectBoxes(
      detector,
      image,
      area,
      Math.min(MAX_PIXEL_COUNT, pixelCount),
      HORIZONTAL_STRETCH,
    );
    const otherBoxes = splitBoxes.filter(box => box !== stack);
    const lines = parts.filter(
      part => !otherBoxes.some(box => containsCenter(box, part)),
    );
    if (lines.filter(line => line.width > line.height).length > 1) {
      splitBoxes = [...otherBoxes, ...lines];
    }
  }
  return splitBoxes;
}
