import { computeCropLayout } from './computeCropLayout';

test("the row's centre is the frame's centre", () => {
  const { frameHeight, photo } = computeCropLayout(
    { x: 0.2, y: 0.6, width: 0.5, height: 0.02 },
    0.75,
    350,
  );
  expect(photo.left + 0.45 * photo.width).toBeCloseTo(175);
  expect(photo.top + 0.61 * photo.height).toBeCloseTo(frameHeight / 2);
});

test('a tall row is scaled down, so that the fields stay in view', () => {
  const { frameHeight } = computeCropLayout(
    { x: 0, y: 0, width: 0.3, height: 0.5 },
    0.75,
    350,
  );
  expect(frameHeight).toBeCloseTo(100);
});
