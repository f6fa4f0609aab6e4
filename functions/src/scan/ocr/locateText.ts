import type { Region } from 'sharp';
import type { PhotoRotation } from '../../../../src/domain/records/bill';
import { detectBoxes } from './detectBoxes';
import { findRotation } from './findRotation';
import { rotateImage, type GreyImage } from './greyImage';
import type { OcrModels } from './models/ocrModels';
import {
  getLeft,
  getRight,
  measureTextHeight,
  type OrientedBox,
} from './orientedBox';

export interface LocatedText {
  /** The photo after `rotation`, which makes its text upright. */
  image: GreyImage;
  rotation: PhotoRotation;
  boxes: OrientedBox[];
}

/** Sizes of the detector's input. Its time and memory grow with the area. */
const USUAL_PIXEL_COUNT = 450_000;
const MAX_PIXEL_COUNT = 1_200_000;
/** Box heights in the detector's input. It merges or misses smaller text. */
const MIN_TEXT_HEIGHT = 18;
const IDEAL_TEXT_HEIGHT = 24;
/** In box heights: room for text that the first pass missed. */
const TEXT_AREA_MARGIN = 5;

function findTextArea(
  image: GreyImage,
  boxes: OrientedBox[],
  margin: number,
): Region {
  const ys = boxes.flatMap(box => [box.y - box.height, box.y + box.height]);
  const left = Math.max(0, Math.min(...boxes.map(getLeft)) - margin);
  const right = Math.min(
    image.width,
    Math.max(...boxes.map(getRight)) + margin,
  );
  const top = Math.max(0, Math.min(...ys) - margin);
  const bottom = Math.min(image.height, Math.max(...ys) + margin);
  return {
    left: Math.floor(left),
    top: Math.floor(top),
    width: Math.ceil(right - left),
    height: Math.ceil(bottom - top),
  };
}

/** Detects once for most photos, and again if the text is rotated or small. */
export async function locateText(
  models: OcrModels,
  photo: GreyImage,
): Promise<LocatedText> {
  let pixelCount = USUAL_PIXEL_COUNT;
  let image = photo;
  const detectInImage = (): Promise<OrientedBox[]> => {
    const area = { left: 0, top: 0, width: image.width, height: image.height };
    return detectBoxes(models.detector, image, area, pixelCount);
  };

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
  if (boxes.length > 0 && textHeight * scale < MIN_TEXT_HEIGHT) {
    const area = findTextArea(image, boxes, TEXT_AREA_MARGIN * textHeight);
    const idealPixelCount =
      area.width * area.height * (IDEAL_TEXT_HEIGHT / textHeight) ** 2;
    boxes = await detectBoxes(
      models.detector,
      image,
      area,
      Math.min(MAX_PIXEL_COUNT, idealPixelCount),
    );
  }
  return { image, rotation, boxes };
}
