import sharp from 'sharp';
import { readPage } from './readPage';
import { createModels } from './testFixtures';

/** Marks a line of 100 by 10 pixels every 30 rows. */
async function detectLines({ data, width }) {
  return Float32Array.from(data, (_, index) =>
    index % width < 100 && (index / width) % 30 < 10 ? 1 : 0,
  );
}

test('stops recognising when the signal aborts', async () => {
  const controller = new AbortController();
  const models = createModels({
    detector: detectLines,
    thaiRecognizer: async () => Float32Array.of(0, 1, 1, 1),
    thaiAlphabet: { bases: ['', 'A'], vowels: [''], tones: [''] },
    latinRecognizer: jest.fn(async () => {
      controller.abort(new Error('Timed out'));
      return Float32Array.of(1);
    }),
  });
  const image = await sharp({
    create: { width: 600, height: 800, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();

  await expect(readPage(models, image, controller.signal)).rejects.toThrow(
    'Timed out',
  );
  expect(models.latinRecognizer).toHaveBeenCalledTimes(1);
});
