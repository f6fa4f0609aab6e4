import { computeMedian } from './statistics';

export interface Point {
  x: number;
  y: number;
}

/** An origin, with axes rotated clockwise by `angle` radians. */
interface Axes extends Point {
  angle: number;
}

/** A run of text, centred on the origin of its own axes. */
export interface OrientedBox extends Axes {
  width: number;
  height: number;
  /** The text's centre line on curled paper, in local coordinates from left to right. Empty if straight. */
  bend: Point[];
}

/** A less elongated box is a single character or noise, and has no reliable height or angle. */
export const MIN_LINE_ASPECT_RATIO = 1.8;

export function toImagePoint(axes: Axes, { x, y }: Point): Point {
  const cos = Math.cos(axes.angle);
  const sin = Math.sin(axes.angle);
  return { x: axes.x + x * cos - y * sin, y: axes.y + x * sin + y * cos };
}

export function toLocalPoint(axes: Axes, point: Point): Point {
  const cos = Math.cos(axes.angle);
  const sin = Math.sin(axes.angle);
  const x = point.x - axes.x;
  const y = point.y - axes.y;
  return { x: x * cos + y * sin, y: y * cos - x * sin };
}

/** Returns the local y of the centre line at the local `x`, extending its end segments. */
export function getBendAt({ bend }: OrientedBox, x: number): number {
  if (bend.length < 2) {
    return 0;
  }
  let index = 1;
  while (index < bend.length - 1 && bend[index].x < x) {
    index++;
  }
  const start = bend[index - 1];
  const end = bend[index];
  return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
}

/** Returns the image point on the centre line at the local `x`. */
export function getCenterLinePoint(box: OrientedBox, x: number): Point {
  return toImagePoint(box, { x, y: getBendAt(box, x) });
}

/** Returns the part of `box` between the local x values `left` and `right`. */
export function sliceBox(
  box: OrientedBox,
  left: number,
  right: number,
): OrientedBox {
  const center = (left + right) / 2;
  return {
    ...box,
    ...toImagePoint(box, { x: center, y: 0 }),
    width: right - left,
    bend: box.bend.map(({ x, y }) => ({ x: x - center, y })),
  };
}

export function getLeft(box: OrientedBox): number {
  return box.x - box.width / 2;
}

export function getRight(box: OrientedBox): number {
  return box.x + box.width / 2;
}

/** Returns the typical height of a line, also in a sideways photo and ignoring noise, or 0 if there is none. */
export function measureTextHeight(boxes: OrientedBox[]): number {
  const lines = boxes.filter(
    ({ width, height }) =>
      Math.max(width / height, height / width) > MIN_LINE_ASPECT_RATIO,
  );
  return computeMedian(lines.map(box => Math.min(box.width, box.height)));
}

export function measureTextAngle(boxes: OrientedBox[]): number {
  return computeMedian(boxes.map(box => box.angle));
}

/** Returns the centre and size of the smallest axis-aligned rectangle around `points`. */
export function measureBounds(
  points: Point[],
): Point & { width: number; height: number } {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
}
