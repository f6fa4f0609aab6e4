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

export function getLeft(box: OrientedBox): number {
  return box.x - box.width / 2;
}

export function getRight(box: OrientedBox): number {
  return box.x + box.width / 2;
}

/** Returns the typical height of a line of text, also in a sideways photo. */
export function measureTextHeight(boxes: OrientedBox[]): number {
  return computeMedian(boxes.map(box => Math.min(box.width, box.height)));
}
