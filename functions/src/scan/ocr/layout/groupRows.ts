import { findBestMatching, type Match } from '../findBestMatching';
import {
  getCenterLinePoint,
  getLeft,
  getRight,
  type OrientedBox,
  type Point,
} from '../orientedBox';
import { createSlopeField, traceLine, type SlopeField } from './slopeField';
import { splitColumns } from './splitColumns';
import { computeMean, computeMedian } from '../statistics';

/** A box that may continue a row. */
interface Link extends Match {
  box: OrientedBox;
  /** How far the box is below the row's extension, in box heights. */
  offset: number;
}

/** Lengths are in box heights. The allowed offset grows with the gap that a link crosses. */
const MAX_ADJACENT_OFFSET = 0.5;
const MAX_OFFSET_PER_GAP = 0.04;
const MAX_OFFSET = 0.85;
const ANCHOR_INSET = 1.5;
/** The vertical distance over which a fold displaces rows alike. */
const FOLD_LENGTH = 8;
const LINK_REWARD = 0.45;
const OFFSET_PENALTY = 0.3;

/** Returns a point on the centre line near the left (-1) or right (1) end. */
function getAnchor(box: OrientedBox, side: -1 | 1): Point {
  const reach = Math.max(0, box.width / 2 - ANCHOR_INSET * box.height);
  return getCenterLinePoint(box, side * reach);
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
    LINK_REWARD - OFFSET_PENALTY * offset ** 2 - (offset - expectedOffset) ** 2
  );
}

/** Appends each box of `column` to a row, in order, or starts a new row with it. */
function appendColumn<Box extends OrientedBox>(
  rows: Box[][],
  column: Box[],
  getSlope: SlopeField,
): Box[][] {
  const x = computeMedian(column.map(box => getAnchor(box, -1).x));
  const rowEnds = sortBy(
    rows.map(row => {
      const box = row[row.length - 1];
      return { row, box, y: traceLine(getSlope, getAnchor(box, 1), x) };
    }),
    end => end.y,
  );
  const starts = sortBy(
    column.map(box => ({ box, y: traceLine(getSlope, getAnchor(box, -1), x) })),
    start => start.y,
  );
  const candidates = rowEnds.flatMap((end, firstIndex) =>
    starts.flatMap(({ box, y }, secondIndex) => {
      const height = (end.box.height + box.height) / 2;
      const gap = (getLeft(box) - getRight(end.box)) / height;
      const offset = (y - end.y) / height;
      const maxOffset = Math.min(
        MAX_OFFSET,
        MAX_ADJACENT_OFFSET + MAX_OFFSET_PER_GAP * gap,
      );
      return Math.abs(offset) < maxOffset
        ? [{ firstIndex, secondIndex, box, offset }]
        : [];
    }),
  );
  const links = findBestMatching(candidates, scoreLink);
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
