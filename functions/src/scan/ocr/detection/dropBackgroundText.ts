import { cropBox } from '../image/cropBox';
import type { GreyImage } from '../image/greyImage';
import { getLeft, getRight, type OrientedBox } from '../orientedBox';
import { computeMedian } from '../statistics';

/** Boxes with a vertical gutter, which no box crosses, on either side. */
interface Block {
  left: number;
  right: number;
  boxes: OrientedBox[];
}

/** A gutter this many grey levels darker than the printed lines is not paper. */
const MIN_GUTTER_CONTRAST = 90;
/** The number of grey levels that are sampled along a box or across a gutter. */
const SAMPLE_COUNT = 8;

function findBlocks(boxes: OrientedBox[]): Block[] {
  const blocks: Block[] = [];
  for (const box of boxes.toSorted((a, b) => getLeft(a) - getLeft(b))) {
    const block = blocks.at(-1);
    if (block && getLeft(box) <= block.right) {
      block.right = Math.max(block.right, getRight(box));
      block.boxes.push(box);
    } else {
      blocks.push({ left: getLeft(box), right: getRight(box), boxes: [box] });
    }
  }
  return blocks;
}

function getBlockWidth({ left, right }: Block): number {
  return right - left;
}

function sampleLevels(image: GreyImage, box: OrientedBox): number[] {
  return [...cropBox(image, box, SAMPLE_COUNT, 1).data];
}

/** Returns the median, over the boxes of `block`, of the darkest level between it and `mainBlock`. */
function measureGutterLevel(
  image: GreyImage,
  block: Block,
  mainBlock: Block,
): number {
  const left = Math.min(block.right, mainBlock.right);
  const right = Math.max(block.left, mainBlock.left);
  const gutter = {
    x: (left + right) / 2,
    width: right - left,
    angle: 0,
    bend: [],
  };
  return computeMedian(
    block.boxes.map(({ y, height }) =>
      Math.min(...sampleLevels(image, { ...gutter, y, height })),
    ),
  );
}

/**
 * Drops text beside the receipt, such as a keyboard or another receipt: a block
 * that the photo's edge cuts off and that a dark gap separates from the widest block.
 */
export function dropBackgroundText(
  image: GreyImage,
  boxes: OrientedBox[],
): OrientedBox[] {
  const [mainBlock, ...otherBlocks] = findBlocks(boxes).sort(
    (a, b) => getBlockWidth(b) - getBlockWidth(a),
  );
  if (otherBlocks.length === 0) {
    return boxes;
  }
  const paperLevel = computeMedian(
    mainBlock.boxes.flatMap(box => sampleLevels(image, box)),
  );
  const backgroundBoxes = otherBlocks
    .filter(block => block.left <= 0 || block.right >= image.width)
    .filter(
      block =>
        measureGutterLevel(image, block, mainBlock) <
        paperLevel - MIN_GUTTER_CONTRAST,
    )
    .flatMap(block => block.boxes);
  return boxes.filter(box => !backgroundBoxes.includes(box));
}
