import type { BoundingBox } from '../../../domain/records/bill';

/** All in points. */
export const MIN_CROP_HEIGHT = 68;
const MAX_ROW_HEIGHT = 72;
const ROW_MARGIN = { horizontal: 20, vertical: 14 };
const OUTLINE_PADDING = { horizontal: 8, vertical: 5 };

interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface CropLayout {
  frameHeight: number;
  /** The whole upright photo, relative to the frame that clips it. */
  photo: Rectangle;
  /** Surrounds the row. */
  outline: Rectangle;
}

/** Scales a photo of `aspectRatio` so that the row at `box` is centred in, and fills, a frame of `frameWidth`. */
export function computeCropLayout(
  box: BoundingBox,
  aspectRatio: number,
  frameWidth: number,
): CropLayout {
  const photoWidth = Math.min(
    (frameWidth - 2 * ROW_MARGIN.horizontal) / box.width,
    (MAX_ROW_HEIGHT / box.height) * aspectRatio,
  );
  const photoHeight = photoWidth / aspectRatio;
  const rowWidth = box.width * photoWidth;
  const rowHeight = box.height * photoHeight;
  const frameHeight = Math.max(
    MIN_CROP_HEIGHT,
    rowHeight + 2 * ROW_MARGIN.vertical,
  );
  const rowLeft = (frameWidth - rowWidth) / 2;
  const rowTop = (frameHeight - rowHeight) / 2;
  return {
    frameHeight,
    photo: {
      left: rowLeft - box.x * photoWidth,
      top: rowTop - box.y * photoHeight,
      width: photoWidth,
      height: photoHeight,
    },
    outline: {
      left: rowLeft - OUTLINE_PADDING.horizontal,
      top: rowTop - OUTLINE_PADDING.vertical,
      width: rowWidth + 2 * OUTLINE_PADDING.horizontal,
      height: rowHeight + 2 * OUTLINE_PADDING.vertical,
    },
  };
}
