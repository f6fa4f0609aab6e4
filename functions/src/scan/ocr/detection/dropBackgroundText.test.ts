import { createBox, createImage } from '../testFixtures';
import { dropBackgroundText } from './dropBackgroundText';

const NAME = createBox({ x: 100, y: 20, width: 160 });
const EDGE_TEXT = createBox({ x: 280, y: 20, width: 50 });

test('drops cut-off text beyond a dark gap', () => {
  const image = createImage(300, 40, x => (x > 200 && x < 240 ? 30 : 220));
  expect(dropBackgroundText(image, [NAME, EDGE_TEXT])).toEqual([NAME]);
});

test.each([
  ['white paper', 220],
  ['a dark screenshot', 30],
])('keeps a price column at the edge of %s', (_name, level) => {
  const image = createImage(300, 40, () => level);
  expect(dropBackgroundText(image, [NAME, EDGE_TEXT])).toEqual([
    NAME,
    EDGE_TEXT,
  ]);
});
