import {
  getCenterLinePoint,
  MIN_LINE_ASPECT_RATIO,
  type OrientedBox,
  type Point,
} from '../orientedBox';
import { computeMedian } from '../statistics';

/** Returns the slope, dy/dx, of the printed lines at a point of curled or tilted paper. */
export type SlopeField = (point: Point) => number;

interface SlopeSample extends Point {
  slope: number;
  weight: number;
}

/** In box heights: the longest segment of a centre line that gives one sample. */
const SAMPLE_LENGTH = 4;
/** In text heights: the distance at which a sample's weight falls to a quarter. */
const SAMPLE_RADIUS = 3;
/** A traced line consists of this many straight segments. */
const TRACE_STEP_COUNT = 4;

function sampleSlopes(box: OrientedBox): SlopeSample[] {
  const sampleCount = Math.ceil(box.width / (SAMPLE_LENGTH * box.height));
  const length = box.width / sampleCount;
  return Array.from({ length: sampleCount }, (_, index) => {
    const start = getCenterLinePoint(box, index * length - box.width / 2);
    const end = getCenterLinePoint(box, (index + 1) * length - box.width / 2);
    return {
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
      slope: (end.y - start.y) / (end.x - start.x),
      weight: (length / box.height) ** 2,
    };
  });
}

/** The slope at a point is a mean in which near and long segments of text weigh most. */
export function createSlopeField(boxes: OrientedBox[]): SlopeField {
  const samples = boxes
    .filter(box => box.width >= MIN_LINE_ASPECT_RATIO * box.height)
    .flatMap(sampleSlopes);
  const textHeight = computeMedian(boxes.map(box => box.height));
  return point => {
    let slopeSum = 0;
    let weightSum = 0;
    for (const sample of samples) {
      const dx = (sample.x - point.x) / (SAMPLE_RADIUS * textHeight);
      const dy = (sample.y - point.y) / (SAMPLE_RADIUS * textHeight);
      const weight = sample.weight / (1 + dx * dx + dy * dy) ** 2;
      slopeSum += weight * sample.slope;
      weightSum += weight;
    }
    return weightSum === 0 ? 0 : slopeSum / weightSum;
  };
}

/** Follows the printed line through `start` and returns its y at `x`. */
export function traceLine(
  getSlope: SlopeField,
  start: Point,
  x: number,
): number {
  const step = (x - start.x) / TRACE_STEP_COUNT;
  let { y } = start;
  for (let index = 0; index < TRACE_STEP_COUNT; index++) {
    y += step * getSlope({ x: start.x + (index + 0.5) * step, y });
  }
  return y;
}
