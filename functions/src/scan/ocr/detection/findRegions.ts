import type { Point } from '../orientedBox';

/** The two thresholds of hysteresis on the detector's text probability. */
const STRONG_SCORE = 0.9;
const WEAK_SCORE = 0.1;

/**
 * Returns the pixels of each 4-connected region of text in a map of `scores`.
 * Strong regions are found first and then grow at the same rate into weak
 * pixels, so that a weak bridge does not merge two closely printed lines.
 */
export function findRegions(scores: Float32Array, width: number): Point[][] {
  const height = scores.length / width;
  const isVisited = new Uint8Array(scores.length);
  const regions: Point[][] = [];
  const queue: { pixel: Point; region: Point[] }[] = [];

  function visitPixel(
    region: Point[],
    x: number,
    y: number,
    minScore: number,
  ): void {
    const index = y * width + x;
    const isInside = x >= 0 && x < width && y >= 0 && y < height;
    if (isInside && !isVisited[index] && scores[index] >= minScore) {
      const pixel = { x, y };
      isVisited[index] = 1;
      region.push(pixel);
      queue.push({ pixel, region });
    }
  }

  /** Breadth-first search from the pixels at `queueStart` and after. */
  function growRegions(queueStart: number, minScore: number): void {
    for (let index = queueStart; index < queue.length; index++) {
      const { pixel, region } = queue[index];
      visitPixel(region, pixel.x - 1, pixel.y, minScore);
      visitPixel(region, pixel.x + 1, pixel.y, minScore);
      visitPixel(region, pixel.x, pixel.y - 1, minScore);
      visitPixel(region, pixel.x, pixel.y + 1, minScore);
    }
  }

  /** Makes a region of each connected set of unvisited pixels. */
  function addRegions(minScore: number): void {
    for (let index = 0; index < scores.length; index++) {
      if (scores[index] >= minScore && !isVisited[index]) {
        const region: Point[] = [];
        regions.push(region);
        visitPixel(region, index % width, Math.floor(index / width), minScore);
        growRegions(queue.length - 1, minScore);
      }
    }
  }

  addRegions(STRONG_SCORE);
  growRegions(0, WEAK_SCORE);
  addRegions(WEAK_SCORE);
  return regions;
}
