import {
  getBendAt,
  getCenterLinePoint,
  measureTextHeight,
  sliceBox,
  toImagePoint,
  toLocalPoint,
} from './orientedBox';
import { createBox } from './testFixtures';

const CURVED_BOX = createBox({
  bend: [
    { x: -20, y: 4 },
    { x: 0, y: 0 },
    { x: 20, y: 2 },
  ],
});

test('toLocalPoint inverts toImagePoint', () => {
  const box = createBox({ x: 30, y: 40, angle: 0.5 });
  expect(toLocalPoint(box, toImagePoint(box, { x: 7, y: -3 }))).toEqual({
    x: expect.closeTo(7),
    y: expect.closeTo(-3),
  });
});

test('interpolates the centre line between its points', () => {
  expect(getBendAt(CURVED_BOX, -10)).toBe(2);
});

test('extrapolates the centre line beyond its last point', () => {
  expect(getBendAt(CURVED_BOX, 40)).toBe(4);
});

test('a slice keeps the centre line of its box', () => {
  expect(getCenterLinePoint(sliceBox(CURVED_BOX, 0, 20), 0)).toEqual(
    getCenterLinePoint(CURVED_BOX, 10),
  );
});

test('the text height of a sideways line is its width', () => {
  expect(measureTextHeight([createBox({ width: 20, height: 100 })])).toBe(20);
});

test('the text height ignores boxes that are not elongated', () => {
  const noise = createBox({ width: 4, height: 4 });
  expect(measureTextHeight([noise, noise, createBox({ height: 20 })])).toBe(20);
});
