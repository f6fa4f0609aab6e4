import type { PhotoRotation } from '../../../../../src/domain/records/bill';
import { detectBoxes, IDEAL_TEXT_HEIGHT } from './detectBoxes';
import { findRotation } from './findRotation';
import { rotateImage, type GreyImage } from '../image/greyImage';
import type { OcrModels } from '../models/ocrModels';
import {
  measureBounds,
  measureTextAngle,
  measureTextHeight,
  toImagePoint,
  toLocalPoint,
  type OrientedBox,
} from '../orientedBox';
import { splitStackedBoxes } from './splitStackedBoxes';
import { clamp } from '../statistics';

interface LocatedText {
  /** The photo after `rotation`, which makes its text upright. */
  image: GreyImage;
  rotation: PhotoRotation;
  boxes: OrientedBox[];
}

/** Sizes of the detector's input. Its time and memory grow with the area. */
const USUAL_PIXEL_COUNT = 450_000;
const MAX_PIXEL_COUNT = 1_200_000;
/** In pixels of the detector's input. It merges or misses smaller text. */
const MIN_TEXT_HEIGHT = 19;
/** In box heights: room for text that the first pass missed. */
const TEXT_AREA_MARGIN = 4;
/** In radians. The detector merges lines that are tilted further. */
const MAX_TEXT_ANGLE = 0.12;

function getWholeArea({ width, height }: GreyImage): OrientedBox {
  return { x: width / 2, y: height / 2, width, height, angle: 0, bend: [] };
}

/** Returns the rectangle, at the text's angle, that covers `boxes` and their margins within the image. */
function findTextArea(image: GreyImage, boxes: OrientedBox[]): OrientedBox {
  const axes = { x: 0, y: 0, angle: measureTextAngle(boxes) };
  const margin = TEXT_AREA_MARGIN * measureTextHeight(boxes);
  const corners = boxes
    .flatMap(box =>
      [-1, 1].flatMap(side =>
        [-margin, margin].map(y =>
          toImagePoint(box, { x: side * (box.width / 2 + margin), y }),
        ),
      ),
    )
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

/** Detects once for most photos, and again if the text is rotated, tilted or small. */
export async function locateText(
  models: OcrModels,
  photo: GreyImage,
): Promise<LocatedText> {
  let pixelCount = USUAL_PIXEL_COUNT;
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

  const textHeight = measureTextHeight(boxes);
  const scale = Math.sqrt(pixelCount / (image.width * image.height));
  const isSmall = textHeight > 0 && textHeight * scale < MIN_TEXT_HEIGHT;
  if (isSmall || Math.abs(measureTextAngle(boxes)) > MAX_TEXT_ANGLE) {
    const area = findTextArea(image, boxes);
    const idealPixelCount =
      area.width * area.height * (IDEAL_TEXT_HEIGHT / textHeight) ** 2;
    boxes = await detectBoxes(
      models.detector,
      image,
      area,
      Math.min(MAX_PIXEL_COUNT, idealPixelCount),
    );
  }
  boxes = await splitStackedBoxes(models.detector, image, boxes);
  return { image, rotation, boxes };
}
