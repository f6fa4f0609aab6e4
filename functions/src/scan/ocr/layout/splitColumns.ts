import {
  measureTextAngle,
  toLocalPoint,
  type OrientedBox,
} from '../orientedBox';

interface Span<Box> {
  box: Box;
  left: number;
  right: number;
}

function splitSpans<Box>(spans: Span<Box>[]): Box[][] {
  if (spans.length === 0) {
    return [];
  }
  const { x, column } = spans
    .map(({ left }) => ({
      x: left,
      column: spans.filter(span => span.left <= left && left <= span.right),
    }))
    .reduce((a, b) => (b.column.length > a.column.length ? b : a));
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
      // The margins of neighbours on one row may overlap.
      const reach = Math.max(box.width - box.height, box.width / 2) / 2;
      return { box, left: x - reach, right: x + reach };
    }),
  );
}
