import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** Noise does not compress: 2,000 pixels square gives a JPEG above 2 MB. */
export function createNoiseImage(width = 40, height = 20) {
  return sharp(randomBytes(width * height * 3), {
    raw: { width, height, channels: 3 },
  }).jpeg();
}

export async function toBase64(image) {
  return (await image.toBuffer()).toString('base64');
}

/** Files that no callable accepts: a title, and a function that returns the bytes. */
export const INVALID_IMAGES = [
  ['an empty file', async () => Buffer.alloc(0)],
  ['a PDF', async () => Buffer.from('%PDF-1.7')],
  ['a GIF', () => createNoiseImage().gif().toBuffer()],
  [
    'a truncated JPEG',
    async () =>
      (await createNoiseImage(400, 400).toBuffer()).subarray(0, 20_000),
  ],
  [
    'a JPEG above 8 MiB',
    async () =>
      Buffer.concat([await createNoiseImage().toBuffer()], 8 * 1024 * 1024 + 1),
  ],
  [
    'a JPEG above 25 megapixels',
    () =>
      sharp({
        create: { width: 5001, height: 5000, channels: 3, background: 'white' },
      })
        .jpeg()
        .toBuffer(),
  ],
];
