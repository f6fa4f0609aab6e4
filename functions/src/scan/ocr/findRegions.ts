import type { Point } from './orientedBox';

/** Returns the pixels of each 4-connected region whose `values` exceed `threshold`. */
export function findRegions(
  values: Float32Array,
  width: number,
  threshold: number,
): Point[][] {
  const height = values.length / width;
  const isVisited = new Uint8Array(values.length);

  function visitPixel(region: Point[], x: number, y: number): void {
    const index = y * width + x;
    const isInside = x >= 0 && x < width && y >= 0 && y < height;
    if (isInside && !isVisited[index] && values[index] > threshold) {
      isVisited[index] = 1;
      region.push({ x, y });
    }
  }

  function fillRegion(seedIndex: number): Point[] {
    const region: Point[] = [];
    visitPixel(region, seedIndex % width, Math.floor(seedIndex / width));
    // Breadth-first: the loop also reaches the pixels that it appends.
    for (const { x, y } of region) {
      visitPixel(region, x - 1, y);
      visitPixel(region, x + 1, y);
      visitPixel(region, x, y - 1);
      visitPixel(region, x, y + 1);
    }
    return region;
  }

  const regions: Point[][] = [];
  for (let index = 0; index < values.length; index++) {
    if (values[index] > threshold && !isVisited[index]) {
      regions.push(fillRegion(index));
    }
  }
  return regions;
}
