import type { OrientedBox } from './orientedBox';
import { computeMean } from './statistics';
import { estimateTextAngle } from './textAngle';

/** In box heights. */
const MAX_ROW_OFFSET = 0.5;
const DISTANCE_COST = 0.01;

function isStacked(a: OrientedBox, b: OrientedBox): boolean {
  const overlap = (a.width + b.width) / 2 - Math.abs(a.x - b.x);
  return (
    overlap > 0.7 * Math.min(a.width, b.width) ||
    overlap > 1.2 * Math.max(a.height, b.height)
  );
}

/** Groups boxes into rows along the local text angle, from top to bottom. */
export function groupRows<Box extends OrientedBox>(boxes: Box[]): Box[][] {
  const links = boxes.flatMap(left =>
    boxes
      .filter(
        right =>
          right.x > left.x &&
          Math.abs(right.y - left.y) < right.x - left.x + left.height,
      )
      .map(right => {
        const [dx, dy] = [right.x - left.x, right.y - left.y];
        const angle = estimateTextAngle(boxes, {
          x: left.x + dx / 2,
          y: left.y + dy / 2,
        });
        const height = (left.height + right.height) / 2;
        const offset =
          Math.abs(dy * Math.cos(angle) - dx * Math.sin(angle)) / height;
        return {
          left,
          right,
          offset,
          cost: offset + (DISTANCE_COST * dx) / height,
        };
      })
      .filter(link => link.offset < MAX_ROW_OFFSET),
  );
  const rows = boxes.map(box => [box]);
  for (const { left, right } of links.sort((a, b) => a.cost - b.cost)) {
    const leftRow = rows[rows.findIndex(row => row.includes(left))];
    const rightRow = rows[rows.findIndex(row => row.includes(right))];
    if (!leftRow.some(a => rightRow.some(b => isStacked(a, b)))) {
      leftRow.push(...rightRow.splice(0));
    }
  }
  const centerX = computeMean(boxes.map(box => box.x));
  const getCenterY = ([box]: Box[]): number =>
    box.y + (centerX - box.x) * Math.tan(estimateTextAngle(boxes, box));
  return rows
    .filter(row => row.length > 0)
    .map(row => row.sort((a, b) => a.x - b.x))
    .sort((a, b) => getCenterY(a) - getCenterY(b));
}
