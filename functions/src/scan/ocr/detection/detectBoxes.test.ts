import { InvalidImageError } from '../../InvalidImageError';
import { createBox, createImage, detectDarkPixels } from '../testFixtures';
import { detectBoxes } from './detectBoxes';

const SIDE = 192;
const WHOLE_AREA = createBox({
  x: SIDE / 2,
  y: SIDE / 2,
  width: SIDE,
  height: SIDE,
});

function detectText(
  isText: (x: number, y: number) => boolean,
  area = WHOLE_AREA,
) {
  const image = createImage(SIDE, SIDE, (x, y) => (isText(x, y) ? 0 : 255));
  return detectBoxes(detectDarkPixels, image, area, SIDE ** 2);
}

test('returns image coordinates for a magnified area', async () => {
  const area = createBox({ x: 120, y: 60, width: 96, height: 96 });
  const boxes = await detectText(
    (x, y) => x >= 100 && x < 160 && y >= 40 && y < 46,
    area,
  );
  expect(boxes).toMatchObject([
    { x: expect.closeTo(130), y: expect.closeTo(43) },
  ]);
});

test('ignores a region of one pixel', async () => {
  expect(await detectText((x, y) => x === 50 && y === 50)).toEqual([]);
});

test('refuses an image with too many regions', async () => {
  await expect(detectText((x, y) => x % 4 < 3 && y % 4 < 3)).rejects.toThrow(
    InvalidImageError,
  );
});
