import { createBox, createImage, detectDarkPixels } from '../testFixtures';
import { splitStackedBoxes } from './splitStackedBoxes';

const NAME = createBox({ x: 60, y: 40, width: 100, height: 20 });
const TALL_BOX = createBox({ x: 200, y: 50, width: 50, height: 44 });

/** Splits `TALL_BOX` in an image that has a line of text within it at each of `centerYs`. */
function splitTallBox(centerYs: number[]) {
  const image = createImage(260, 100, (x, y) => {
    const isText =
      Math.abs(x - TALL_BOX.x) < 20 &&
      centerYs.some(centerY => Math.abs(y + 0.5 - centerY) < 3);
    return isText ? 0 : 255;
  });
  return splitStackedBoxes(detectDarkPixels, image, [NAME, TALL_BOX]);
}

test('replaces a tall box with the lines that it holds', async () => {
  const [, ...lines] = await splitTallBox([40, 60]);
  expect(lines.map(line => Math.round(line.y))).toEqual([40, 60]);
});

test('keeps a tall box that holds one line', async () => {
  expect(await splitTallBox([50])).toEqual([NAME, TALL_BOX]);
});
