import { findBestMatching, type Match } from '../findBestMatching';
import {
  getCenterLinePoint,
  getLeft,
  getRight,
  type OrientedBox,
  type Point,
} from '../orientedBox';
import { computeMean, computeMedian } from '../statistics';
import { createSlopeField, traceLine, type SlopeField } from './slopeField';
import { splitColumns } from './splitColumns';

/** A box with the y at which its printed line crosses a column. */
interface TracedBox<Box> {
  box: Box;
  y: number;
}

/** A box that may continue a row. */
interface Link<Box = OrientedBox> extends Match {
  box: Box;
  /** How far the box is below the row's extension, in box heights. */
  offset: number;
}

/** In box heights. The allowed offset grows with the horizontal gap that a link crosses. */
const MAX_ADJACENT_OFFSET = 0.5;
const MAX_OFFSET_PER_GAP = 0.04;
const MAX_OFFSET = 0.85;
/** In box heights. Nearer to its end, a box's centre line is only extrapolated. */
const ANCHOR_INSET = 1.5;
/** In box heights: the vertical distance over which a fold displaces rows alike. */
const FOLD_LENGTH = 8;
/** The score of a link without any offset. Starting a new row scores 0. */
const MAX_LINK_SCORE = 0.45;
/** The weight of a link's squared offset. Its squared change from the previous link weighs 1. */
const OFFSET_WEIGHT = 0.3;

/** Returns the point on the centre line, near one end of `box`, from which its line is traced. */
function getAnchor(box: OrientedBox, side: 'left' | 'right'): Point {
  const distance = Math.max(0, box.width / 2 - ANCHOR_INSET * box.height);
  return getCenterLinePoint(box, side === 'left' ? -distance : distance);
}

function sortBy<Item>(items: Item[], getKey: (item: Item) => number): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
}

/**
 * A fold between two columns shifts neighbouring rows by the same amount, so an
 * offset that repeats the previous link's costs little.
 */
function scoreLink({ box, offset }: Link, previous?: Link): number {
  const expectedOffset = previous
    ? previous.offset *
      Math.exp(-Math.abs(box.y - previous.box.y) / (FOLD_LENGTH * box.height))
    : 0;
  return (
    MAX_LINK_SCORE -
    OFFSET_WEIGHT * offset ** 2 -
    (offset - expectedOffset) ** 2
  );
}

/** Lists the pairs of a row's last box and a box of the next column that are close to one line. */
function listLinks<Box extends OrientedBox>(
  rowEnds: TracedBox<Box>[],
  column: TracedBox<Box>[],
): Link<Box>[] {
  return rowEnds.flatMap((rowEnd, firstIndex) =>
    column.flatMap(({ box, y }, secondIndex) => {
      const height = (rowEnd.box.height + box.height) / 2;
      const gap = (getLeft(box) - getRight(rowEnd.box)) / height;
      const offset = (y - rowEnd.y) / height;
      const maxOffset = Math.min(
        MAX_OFFSET,
        MAX_ADJACENT_OFFSET + MAX_OFFSET_PER_GAP * gap,
      );
      return Math.abs(offset) < maxOffset
        ? [{ firstIndex, secondIndex, box, offset }]
        : [];
    }),
  );
}

/** Appends each box of `column` to a row, in order, or starts a new row with it. */
function appendColumn<Box extends OrientedBox>(
  rows: Box[][],
  column: Box[],
  getSlope: SlopeField,
): Box[][] {
  const columnX = computeMedian(column.map(box => getAnchor(box, 'left').x));
  const traceBox = (box: Box, side: 'left' | 'right'): TracedBox<Box> => ({
    box,
    y: traceLine(getSlope, getAnchor(box, side), columnX),
  });
  const rowEnds = sortBy(
    rows.map(row => ({ row, ...traceBox(row[row.length - 1], 'right') })),
    ({ y }) => y,
  );
  const tracedColumn = sortBy(
    column.map(box => traceBox(box, 'left')),
    ({ y }) => y,
  );
  const links = findBestMatching(listLinks(rowEnds, tracedColumn), scoreLink);
  links.forEach(link => rowEnds[link.firstIndex].row.push(link.box));
  const unlinkedBoxes = column.filter(
    box => !links.some(link => link.box === box),
  );
  return [...rows, ...unlinkedBoxes.map(box => [box])];
}

/** Groups boxes into printed lines, from top to bottom, following the paper's tilt and curl. */
export function groupRows<Box extends OrientedBox>(boxes: Box[]): Box[][] {
  const getSlope = createSlopeField(boxes);
  const rows = splitColumns(boxes).reduce<Box[][]>(
    (partialRows, column) => appendColumn(partialRows, column, getSlope),
    [],
  );
  const centerX = computeMean(boxes.map(box => box.x));
  return sortBy(rows, row =>
    computeMean(row.map(box => traceLine(getSlope, box, centerX))),
  );
}
