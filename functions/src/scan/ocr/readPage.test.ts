import sharp from 'sharp';
import type { GreyImage } from './image/greyImage';
import { readPage } from './readPage';

const LINE_PITCH = 30;

/** Returns models that detect a full-width line every `LINE_PITCH` pixels and read each as a row of A. */
function createModels() {
  return {
    detector: async ({ data, width }: GreyImage) =>
      Float32Array.from(
        data,
        (_, index) => +((index / width) % LINE_PITCH < LINE_PITCH / 3),
      ),
    latinRecognizer: async () => new Float32Array(),
    latinAlphabet: [''],
    thaiRecognizer: jest.fn(async () =>
      Float32Array.from(Array(20).fill([0, 1, 1, 1, 1, 0, 1, 1]).flat()),
    ),
    thaiAlphabet: { bases: ['', 'A'], vowels: [''], tones: [''] },
  };
}

function createBlankImage() {
  return sharp({
    create: { width: 600, height: 800, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();
}

test('stops recognising when the signal aborts', async () => {
  const models = createModels();
  const recognize = models.thaiRecognizer.getMockImplementation();
  const controller = new AbortController();
  models.thaiRecognizer.mockImplementation(() => {
    if (models.thaiRecognizer.mock.calls.length === 12) {
      controller.abort(new Error('Timed out'));
    }
    return recognize();
  });
  await expect(
    readPage(models, await createBlankImage(), controller.signal),
  ).rejects.toThrow('Timed out');
  expect(models.thaiRecognizer).toHaveBeenCalledTimes(12);
});
