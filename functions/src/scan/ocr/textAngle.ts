import type { OrientedBox, Point } from './orientedBox';

/** Only a box at least this elongated has a reliable angle of its own. */
const MIN_ASPECT_RATIO = 3;
/** In box heights. Curl changes the angle faster down a receipt than across it. */
const VERTICAL_REACH = 2.5;
const HORIZONTAL_REACH = 7.5;

export function hasReliableAngle(box: OrientedBox): boolean {
  return box.width >= MIN_ASPECT_RATIO * box.height;
}

/** Returns the text angle at `point`: a mean in which long and near boxes weigh most. */
export function estimateTextAngle(boxes: OrientedBox[], point: Point): number {
  let angleSum = 0;
  let weightSum = 0;
  for (const box of boxes.filter(hasReliableAngle)) {
    const squaredDistance =
      ((box.x - point.x) / (HORIZONTAL_REACH * box.height)) ** 2 +
      ((box.y - point.y) / (VERTICAL_REACH * box.height)) ** 2;
    const weight = (box.width / box.height / (1 + squaredDistance)) ** 2;
    angleSum += weight * box.angle;
    weightSum += weight;
  }
  return weightSum === 0 ? 0 : angleSum / weightSum;
}
