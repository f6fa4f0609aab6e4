import { fitBox } from './fitBox';
import {
  getBendAt,
  measureTextHeight,
  toLocalPoint,
  type OrientedBox,
  type Point,
} from '../orientedBox';
import { createSlopeField } from '../layout/slopeField';

/** In box heights. */
const MAX_JOIN_GAP = 0.4;
const MAX_JOIN_OFFSET = 0.3;
const MAX_MARK_HEIGHT = 0.6;
const MAX_JOIN_HEIGHT_RATIO = 1.5;
/** Aspect ratios from which a box keeps its own angle. */
const MIN_HORIZONTAL_RATIO = 3;
const MIN_VERTICAL_RATIO = 2;

function isContinuation(a: OrientedBox, b: OrientedBox): boolean {
  const [long, short] = a.width > b.width ? [a, b] : [b, a];
  const { x, y } = toLocalPoint(long, short);
  const gap = Math.abs(x) - (long.width + short.width) / 2;
  return (
    gap < MAX_JOIN_GAP * long.height &&
    long.width > long.height &&
    short.height < MAX_JOIN_HEIGHT_RATIO * long.height &&
    Math.abs(y - getBendAt(long, x)) < MAX_JOIN_OFFSET * long.height
  );
}

/** Touching boxes on one line would each read the character between them, or cut an amount in two. */
function joinCores(cores: Point[][], boxes: OrientedBox[]): Point[][] {
  let groups: number[][] = [];
  boxes.forEach((box, index) => {
    const touching = groups.filter(group =>
      group.some(member => isContinuation(boxes[member], box)),
    );
    groups = groups.filter(group => !touching.includes(group));
    groups.push([...touching.flat(), index]);
  });
  return groups.map(group => group.flatMap(index => cores[index]));
}

/** A box too short to have a reliable angle takes that of the text around it. */
function fitAlignedBoxes(cores: Point[][], pixelSize: number): OrientedBox[] {
  const boxes = cores.map(core => fitBox(core, pixelSize));
  const getSlope = createSlopeField(boxes);
  return boxes.map((box, index) =>
    box.width > MIN_HORIZONTAL_RATIO * box.height ||
    box.height > MIN_VERTICAL_RATIO * box.width
      ? box
      : fitBox(cores[index], pixelSize, Math.atan(getSlope(box))),
  );
}

/** The detector sometimes marks a Thai vowel or tone mark apart from its line. */
function isMarkOf(box: OrientedBox, line: OrientedBox): boolean {
  const { x, y } = toLocalPoint(line, box);
  return (
    box.height < MAX_MARK_HEIGHT * line.height &&
    Math.abs(x) < line.width / 2 &&
    Math.abs(y - getBendAt(line, x)) < line.height / 2 &&
    box.width < 2 * line.height
  );
}

/** The core of a lone digit is a speck, which says little about the digit's size. */
function padLoneCharacter(box: OrientedBox, textHeight: number): OrientedBox {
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
export function buildBoxes(cores: Point[][], pixelSize: number): OrientedBox[] {
  const joinedCores = joinCores(cores, fitAlignedBoxes(cores, pixelSize));
  const boxes = fitAlignedBoxes(joinedCores, pixelSize);
  const textHeight = measureTextHeight(boxes);
  return boxes
    .filter(box => !boxes.some(line => isMarkOf(box, line)))
    .map(box => padLoneCharacter(box, textHeight));
}
