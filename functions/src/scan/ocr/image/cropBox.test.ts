import { createBox, createImage } from '../testFixtures';
import { cropBox } from './cropBox';

const GRADIENT = createImage(10, 10, (x, y) => 10 * y + x);

test('copies the pixels under an axis-aligned box', () => {
  const box = createBox({ x: 3, y: 2, width: 2, height: 2 });
  expect([...cropBox(GRADIENT, box, 2, 2).data]).toEqual([12, 13, 22, 23]);
});

test('turns an inverted box upright', () => {
  const box = createBox({ x: 3, y: 2, width: 2, height: 2, angle: Math.PI });
  expect([...cropBox(GRADIENT, box, 2, 2).data]).toEqual([23, 22, 13, 12]);
});

test('repeats the edge outside the image', () => {
  const box = createBox({ x: -1, y: 1.5, width: 2, height: 1 });
  expect([...cropBox(GRADIENT, box, 2, 1).data]).toEqual([10, 10]);
});

test('a thin stroke survives shrinking', () => {
  const image = createImage(8, 8, x => (x === 0 ? 0 : 200));
  const box = createBox({ x: 2, y: 2, width: 4, height: 4 });
  expect(cropBox(image, box, 1, 1).data[0]).toBeLessThan(160);
});
