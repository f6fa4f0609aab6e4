import { createSlopeField } from '../layout/slopeField';
import {
  getBendAt,
  measureTextHeight,
  toLocalPoint,
  type OrientedBox,
  type Point,
} from '../orientedBox';
import { fitBox } from './fitBox';

/** The limits for joining two boxes, in heights of the longer one. */
const MAX_JOIN_GAP = 0.4;
const MAX_JOIN_OFFSET = 0.3;
const MAX_JOIN_HEIGHT = 1.5;
/** The size of a detached vowel or tone mark, in heights of its line. */
const MAX_MARK_HEIGHT = 0.6;
const MAX_MARK_WIDTH = 2;
/** Aspect ratios from which a box keeps its own angle. */
const MIN_HORIZONTAL_RATIO = 3;
const MIN_VERTICAL_RATIO = 2;

/** True when the two boxes touch, or nearly touch, along one horizontal line of text. */
function isContinuation(a: OrientedBox, b: OrientedBox): boolean {
  const [long, short] = a.width > b.width ? [a, b] : [b, a];
  const { x, y } = toLocalPoint(long, short);
  const gap = Math.abs(x) - (long.width + short.width) / 2;
  return (
    gap < MAX_JOIN_GAP * long.height &&
    long.width > long.height &&
    short.height < MAX_JOIN_HEIGHT * long.height &&
    Math.abs(y - getBendAt(long, x)) < MAX_JOIN_OFFSET * long.height
  );
}

/** Touching boxes on one line would each read the character between them, or cut an amount in two. */
function joinRegions(regions: Point[][], boxes: OrientedBox[]): Point[][] {
  let groups: number[][] = [];
  boxes.forEach((box, index) => {
    const touchingGroups = groups.filter(group =>
      group.some(memberIndex => isContinuation(boxes[memberIndex], box)),
    );
    groups = groups.filter(group => !touchingGroups.includes(group));
    groups.push([...touchingGroups.flat(), index]);
  });
  return groups.map(group => group.flatMap(index => regions[index]));
}

/** A box too short to have a reliable angle takes that of the text around it. */
function fitAlignedBoxes(regions: Point[][], pixelSize: number): OrientedBox[] {
  const boxes = regions.map(region => fitBox(region, pixelSize));
  const getSlope = createSlopeField(boxes);
  return boxes.map((box, index) =>
    box.width > MIN_HORIZONTAL_RATIO * box.height ||
    box.height > MIN_VERTICAL_RATIO * box.width
      ? box
      : fitBox(regions[index], pixelSize, Math.atan(getSlope(box))),
  );
}

/** The detector sometimes marks a Thai vowel or tone mark apart from its line. */
function isMarkOf(box: OrientedBox, line: OrientedBox): boolean {
  const { x, y } = toLocalPoint(line, box);
  return (
    box.height < MAX_MARK_HEIGHT * line.height &&
    Math.abs(x) < line.width / 2 &&
    Math.abs(y - getBendAt(line, x)) < line.height / 2 &&
    box.width < MAX_MARK_WIDTH * line.height
  );
}

/** The region of a single digit is a few pixels, and says little about the digit's size. */
function padSingleCharacter(box: OrientedBox, textHeight: number): OrientedBox {
  return box.width < textHeight
    ? {
        ...box,
        width: textHeight,
        height: Math.max(box.height, textHeight),
        bend: [],
      }
    : box;
}

/** Turns the regions that the detector marked into one box for each run of text. */
export function buildBoxes(
  regions: Point[][],
  pixelSize: number,
): OrientedBox[] {
  const joinedRegions = joinRegions(
    regions,
    fitAlignedBoxes(regions, pixelSize),
  );
  const boxes = fitAlignedBoxes(joinedRegions, pixelSize);
  const textHeight = measureTextHeight(boxes);
  return boxes
    .filter(box => !boxes.some(line => isMarkOf(box, line)))
    .map(box => padSingleCharacter(box, textHeight));
}
