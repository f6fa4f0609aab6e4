import type { PhotoRotation } from '../../../../../src/domain/records/bill';
import { rotateImage, type GreyImage } from '../image/greyImage';
import type { Network, OcrModels } from '../models/ocrModels';
import {
  measureBounds,
  measureTextAngle,
  measureTextHeight,
  toImagePoint,
  toLocalPoint,
  type OrientedBox,
  type Point,
} from '../orientedBox';
import { clamp } from '../statistics';
import { computeIdealPixelCount, detectBoxes } from './detectBoxes';
import { findRotation } from './findRotation';
import { splitStackedBoxes } from './splitStackedBoxes';

interface LocatedText {
  /** The photo after `rotation`, which makes its text upright. */
  image: GreyImage;
  rotation: PhotoRotation;
  boxes: OrientedBox[];
}

/** Sizes of the detector's input. Its time and memory grow with the area. */
const DEFAULT_PIXEL_COUNT = 450_000;
const MAX_PIXEL_COUNT = 1_200_000;
/** In pixels of the detector's input. It merges or misses smaller text. */
const MIN_TEXT_HEIGHT = 19;
/** In box heights: the margin that covers text which the first pass missed. */
const TEXT_AREA_MARGIN = 4;
/** In radians. The detector merges lines that are tilted further. */
const MAX_TEXT_ANGLE = 0.12;

function getWholeArea({ width, height }: GreyImage): OrientedBox {
  return { x: width / 2, y: height / 2, width, height, angle: 0, bend: [] };
}

/** Lists the corners of the rectangle that extends `margin` around the long axis of `box`. */
function listPaddedCorners(box: OrientedBox, margin: number): Point[] {
  const halfWidth = box.width / 2 + margin;
  return [-halfWidth, halfWidth].flatMap(x =>
    [-margin, margin].map(y => toImagePoint(box, { x, y })),
  );
}

/** Returns the rectangle, at the text's angle, that covers `boxes` and their margins within the image. */
function findTextArea(image: GreyImage, boxes: OrientedBox[]): OrientedBox {
  const axes = { x: 0, y: 0, angle: measureTextAngle(boxes) };
  const margin = TEXT_AREA_MARGIN * measureTextHeight(boxes);
  const corners = boxes
    .flatMap(box => listPaddedCorners(box, margin))
    .map(({ x, y }) => ({
      x: clamp(x, 0, image.width),
      y: clamp(y, 0, image.height),
    }));
  const bounds = measureBounds(
    corners.map(corner => toLocalPoint(axes, corner)),
  );
  return {
    ...bounds,
    ...toImagePoint(axes, bounds),
    angle: axes.angle,
    bend: [],
  };
}

/** `scale` is the size of the detector's input relative to the image. */
function isSmallOrTilted(boxes: OrientedBox[], scale: number): boolean {
  const textHeight = measureTextHeight(boxes);
  return (
    textHeight > 0 &&
    (textHeight * scale < MIN_TEXT_HEIGHT ||
      Math.abs(measureTextAngle(boxes)) > MAX_TEXT_ANGLE)
  );
}

/** Detects again in the area of `boxes` alone, with its text horizontal and at the ideal height. */
function detectInTextArea(
  detector: Network,
  image: GreyImage,
  boxes: OrientedBox[],
): Promise<OrientedBox[]> {
  const area = findTextArea(image, boxes);
  const pixelCount = computeIdealPixelCount(area, measureTextHeight(boxes));
  return detectBoxes(
    detector,
    image,
    area,
    Math.min(MAX_PIXEL_COUNT, pixelCount),
  );
}

/** Detects once for most photos, and again if the text is rotated, tilted or small. */
export async function locateText(
  models: OcrModels,
  photo: GreyImage,
): Promise<LocatedText> {
  let pixelCount = DEFAULT_PIXEL_COUNT;
  let image = photo;
  const detectInImage = (): Promise<OrientedBox[]> =>
    detectBoxes(models.detector, image, getWholeArea(image), pixelCount);

  let boxes = await detectInImage();
  let { rotation, isLegible } = await findRotation(models, image, boxes);
  if (!isLegible) {
    pixelCount = MAX_PIXEL_COUNT;
    boxes = await detectInImage();
    ({ rotation } = await findRotation(models, image, boxes));
  }
  if (rotation !== 0) {
    image = await rotateImage(photo, rotation);
    boxes = await detectInImage();
  }

  const scale = Math.sqrt(pixelCount / (image.width * image.height));
  if (isSmallOrTilted(boxes, scale)) {
    boxes = await detectInTextArea(models.detector, image, boxes);
  }
  boxes = await splitStackedBoxes(models.detector, image, boxes);
  return { image, rotation, boxes };
}
