import {
  createBox,
  createFrames,
  createImage,
  createModels,
} from '../testFixtures';
import { findRotation } from './findRotation';

const ALPHABET = { bases: ['', 'A'], vowels: [], tones: [] };
const HORIZONTAL_BOX = createBox({ x: 50, y: 50, width: 80, height: 20 });
const VERTICAL_BOX = createBox({ x: 50, y: 50, width: 20, height: 80 });

/** The recogniser is confident only if the line starts with a black pixel. */
const models = createModels({
  thaiAlphabet: ALPHABET,
  thaiRecognizer: async ({ data }) =>
    createFrames('A', ALPHABET.bases, { confidence: data[0] === 0 ? 1 : 0.6 }),
});

test.each([
  ['left', 0, HORIZONTAL_BOX, x => x < 50],
  ['bottom', 90, VERTICAL_BOX, (_, y) => y > 50],
  ['right', 180, HORIZONTAL_BOX, x => x > 50],
  ['top', 270, VERTICAL_BOX, (_, y) => y < 50],
])(
  'text that starts at the %s needs %i°',
  async (_, rotation, box, isBlack) => {
    const image = createImage(100, 100, (x, y) => (isBlack(x, y) ? 0 : 255));
    expect(await findRotation(models, image, [box])).toEqual({
      rotation,
      isLegible: true,
    });
  },
);

test('text that is uncertain in both directions is illegible', async () => {
  const image = createImage(100, 100, () => 255);
  const { isLegible } = await findRotation(models, image, [HORIZONTAL_BOX]);
  expect(isLegible).toBe(false);
});
