import {
  measureBounds,
  toImagePoint,
  toLocalPoint,
  type OrientedBox,
  type Point,
} from '../orientedBox';
import { computeMean, computeMedian } from '../statistics';

/** PP-OCR's `unclip_ratio`: each side of a region moves out by this × its area ÷ its perimeter. */
const UNCLIP_RATIO = 1.7;
/** The length of one straight segment of the centre line, in region thicknesses. */
const SLICE_LENGTH = 6;

function computeCentroid(points: Point[]): Point {
  return {
    x: computeMean(points.map(point => point.x)),
    y: computeMean(points.map(point => point.y)),
  };
}

/** Returns the direction of the long or short axis of `points`, whichever is within 45° of horizontal. */
function computeAxisAngle(points: Point[]): number {
  const centroid = computeCentroid(points);
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - centroid.x) * (y - centroid.y);
    varianceDifference += (x - centroid.x) ** 2 - (y - centroid.y) ** 2;
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return angle - Math.round(angle / (Math.PI / 2)) * (Math.PI / 2);
}

/** Divides `points` into vertical slices of equal width, and omits the empty ones. */
function slicePoints(points: Point[], sliceCount: number): Point[][] {
  const { x, width } = measureBounds(points);
  const slices = Array.from({ length: sliceCount }, (): Point[] => []);
  for (const point of points) {
    // The extra pixel keeps the fraction of the rightmost point below 1.
    const fraction = 0.5 + (point.x - x) / (width + 1);
    slices[Math.floor(fraction * sliceCount)].push(point);
  }
  return slices.filter(slice => slice.length > 0);
}

/**
 * Fits a box to `region`, the pixels that the detector marked, which are
 * `pixelSize` apart. The detector marks a shrunken band along the middle of the
 * text, so the box adds the margin that was taken off.
 */
export function fitBox(
  region: Point[],
  pixelSize: number,
  angle = computeAxisAngle(region),
): OrientedBox {
  const axes = { x: 0, y: 0, angle };
  const points = region.map(point => toLocalPoint(axes, point));
  const bounds = measureBounds(points);
  const width = bounds.width + pixelSize;
  const meanThickness = (region.length * pixelSize ** 2) / width;
  const slices = slicePoints(
    points,
    Math.max(1, Math.floor(width / (SLICE_LENGTH * meanThickness))),
  );
  const height =
    computeMedian(slices.map(slice => measureBounds(slice).height)) + pixelSize;
  const margin = (UNCLIP_RATIO * width * height) / (width + height);
  return {
    ...toImagePoint(axes, bounds),
    angle,
    width: width + margin,
    height: height + margin,
    bend: slices
      .map(computeCentroid)
      .map(({ x, y }) => ({ x: x - bounds.x, y: y - bounds.y })),
  };
}
