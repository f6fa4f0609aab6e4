export interface Point {
  x: number;
  y: number;
}

/** A rectangle centred on (x, y), rotated clockwise by `angle` radians. */
export interface OrientedBox extends Point {
  width: number;
  height: number;
  angle: number;
}

/** Returns the smallest box at `angle` that contains `points`. */
export function fitBox(points: Point[], angle: number): OrientedBox {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    const along = x * cos + y * sin;
    const across = y * cos - x * sin;
    left = Math.min(left, along);
    right = Math.max(right, along);
    top = Math.min(top, across);
    bottom = Math.max(bottom, across);
  }
  const origin = { x: 0, y: 0, angle };
  return {
    ...getPointAt(origin, (left + right) / 2, (top + bottom) / 2),
    width: right - left,
    height: bottom - top,
    angle,
  };
}

/** Returns the point `along` pixels right of and `across` pixels below the centre, in the box's own axes. */
export function getPointAt(
  { x, y, angle }: Point & { angle: number },
  along: number,
  across: number,
): Point {
  return {
    x: x + along * Math.cos(angle) - across * Math.sin(angle),
    y: y + along * Math.sin(angle) + across * Math.cos(angle),
  };
}

/** Returns the direction of the long or short axis of `points`, whichever is within 45° of horizontal. */
export function computeAxisAngle(points: Point[]): number {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return angle - Math.round(angle / (Math.PI / 2)) * (Math.PI / 2);
}
