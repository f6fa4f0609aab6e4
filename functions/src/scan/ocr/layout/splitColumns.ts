import {
  measureTextAngle,
  toLocalPoint,
  type OrientedBox,
} from '../orientedBox';
import { findMaxBy } from '../statistics';

interface Span<Box> {
  box: Box;
  left: number;
  right: number;
}

/** Takes the spans at the x that crosses the most of them as a column, and recurses on both sides. */
function splitSpans<Box>(spans: Span<Box>[]): Box[][] {
  if (spans.length === 0) {
    return [];
  }
  const { x, column } = findMaxBy(
    spans.map(({ left }) => ({
      x: left,
      column: spans.filter(span => span.left <= left && left <= span.right),
    })),
    candidate => candidate.column.length,
  );
  return [
    ...splitSpans(spans.filter(span => span.right < x)),
    column.map(span => span.box),
    ...splitSpans(spans.filter(span => span.left > x)),
  ];
}

/**
 * Partitions `boxes` into columns, from left to right. One line down the paper
 * crosses every box of a column, so no two of them can share a row.
 */
export function splitColumns<Box extends OrientedBox>(boxes: Box[]): Box[][] {
  const paperAxes = {
    x: 0,
    y: 0,
    angle: measureTextAngle(boxes),
  };
  return splitSpans(
    boxes.map(box => {
      const { x } = toLocalPoint(paperAxes, box);
      // The margins of neighbours on one row may overlap, so a span omits up to half a height at each end.
      const halfWidth = Math.max(box.width - box.height, box.width / 2) / 2;
      return { box, left: x - halfWidth, right: x + halfWidth };
    }),
  );
}
