import {
  createBox,
  createFrames,
  createImage,
  createModels,
} from '../testFixtures';
import { recognizeThai } from './recognizers';

const ALPHABET = { bases: ['', 'ท', '7'], vowels: ['', 'ี'], tones: ['', '่'] };
const VOWEL_PROBABILITIES = [0, 1];
const TONE_PROBABILITIES = [0.2, 0.8];

async function recognizeBase(base: string) {
  const marks = [...VOWEL_PROBABILITIES, ...TONE_PROBABILITIES];
  const models = createModels({
    thaiAlphabet: ALPHABET,
    thaiRecognizer: async () => createFrames(base, ALPHABET.bases, { marks }),
  });
  const image = createImage(10, 10, () => 255);
  const [glyph] = await recognizeThai(models, image, createBox({}));
  return glyph;
}

test('gives a consonant its most probable vowel and tone marks', async () => {
  expect((await recognizeBase('ท')).text).toBe('ที่');
});

test('keeps a less probable mark as a candidate, at its odds against the best', async () => {
  expect((await recognizeBase('ท')).candidates.get('ที')).toBeCloseTo(0.25);
});

test('gives a digit no marks', async () => {
  expect((await recognizeBase('7')).text).toBe('7');
});
