import {
  createBox,
  createFrames,
  createImage,
  createModels,
} from '../testFixtures';
import { joinGlyphs } from './glyph';
import { readBox } from './readBox';

const IMAGE = createImage(10, 10, () => 255);

/** Reads a box in which each recogniser sees the given text with the given confidence. */
async function readText(
  [thaiText, thaiConfidence],
  [latinText, latinConfidence],
) {
  const alphabet = ['', ...new Set<string>(thaiText + latinText)];
  const models = createModels({
    thaiAlphabet: { bases: alphabet, vowels: [''], tones: [''] },
    thaiRecognizer: async () =>
      createFrames(thaiText, alphabet, {
        confidence: thaiConfidence,
        marks: [1, 1],
      }),
    latinAlphabet: alphabet,
    latinRecognizer: async () =>
      createFrames(latinText, alphabet, { confidence: latinConfidence }),
  });
  const box = createBox({ width: 16 * thaiText.length, height: 20 });
  return joinGlyphs(await readBox(models, IMAGE, box));
}

test('keeps a confident line without an amount', async () => {
  expect(await readText(['Mango sticky rice', 0.95], ['XXX', 1])).toBe(
    'Mango sticky rice',
  );
});

test('lets PP-OCR outvote a digit of the amount that ends a line', async () => {
  expect(await readText(['Green curry 130.00', 0.95], ['180.00', 1])).toBe(
    'Green curry 180.00',
  );
});

test('keeps Thai letters that are more confident than their Latin lookalikes', async () => {
  expect(await readText(['บาท', 0.95], ['unn', 0.7])).toBe('บาท');
});

test('replaces Thai letters that are less confident than their Latin lookalikes', async () => {
  expect(await readText(['รบท', 0.6], ['sun', 0.99])).toBe('sun');
});
