import { getCenterLinePoint } from '../orientedBox';
import { buildBoxes } from './buildBoxes';

const THICKNESS = 6;

function createRegion(
  left: number,
  width: number,
  getTop: (x: number) => number,
) {
  return Array.from({ length: width * THICKNESS }, (_, index) => {
    const x = left + (index % width);
    return { x, y: getTop(x) + Math.floor(index / width) };
  });
}

test('a box takes the angle of tilted text', () => {
  const [box] = buildBoxes([createRegion(0, 200, x => 0.2 * x)], 1);
  expect(Math.tan(box.angle)).toBeCloseTo(0.2);
});

test('the centre line follows curled text', () => {
  const [box] = buildBoxes(
    [createRegion(0, 200, x => (x - 100) ** 2 / 1000)],
    1,
  );
  const sag = getCenterLinePoint(box, 90).y - getCenterLinePoint(box, 0).y;
  expect(Math.round(sag)).toBe(8);
});

test('the two halves of an amount become one box', () => {
  const regions = [createRegion(0, 30, () => 0), createRegion(40, 30, () => 0)];
  expect(buildBoxes(regions, 1)).toMatchObject([{ x: expect.closeTo(34.5) }]);
});

test('a name and a distant price stay apart', () => {
  expect(
    buildBoxes(
      [createRegion(0, 80, () => 0), createRegion(150, 40, () => 0)],
      1,
    ),
  ).toHaveLength(2);
});

test('closely printed lines stay apart', () => {
  expect(
    buildBoxes(
      [createRegion(0, 80, () => 0), createRegion(0, 80, () => 11)],
      1,
    ),
  ).toHaveLength(2);
});
