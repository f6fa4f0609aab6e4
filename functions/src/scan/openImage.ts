import sharp, { type Metadata, type Sharp } from 'sharp';
import { InvalidImageError } from './InvalidImageError';

const MAX_BYTE_COUNT = 8 * 1024 * 1024;
const MAX_PIXEL_COUNT = 25_000_000;

export function rejectImage(cause: unknown): never {
  throw new InvalidImageError('The image cannot be decoded.', { cause });
}

/**
 * Checks the size and format of `bytes` from its header, without decoding a
 * pixel, and returns a pipeline that applies the EXIF orientation.
 * @throws InvalidImageError
 */
export async function openImage(
  bytes: Buffer,
  formats = ['jpeg', 'png', 'webp'],
): Promise<{ pipeline: Sharp; size: Metadata['autoOrient'] }> {
  if (bytes.length === 0 || bytes.length > MAX_BYTE_COUNT) {
    throw new InvalidImageError(
      `The image has ${bytes.length} bytes; expected 1 to ${MAX_BYTE_COUNT}.`,
    );
  }
  const pipeline = sharp(bytes, { autoOrient: true, failOn: 'truncated' });
  const { format, autoOrient: size } = await pipeline
    .metadata()
    .catch(rejectImage);
  if (!formats.includes(format)) {
    throw new InvalidImageError(
      `The image format is ${format}; expected ${formats.join(' or ')}.`,
    );
  }
  const pixelCount = size.width * size.height;
  if (pixelCount > MAX_PIXEL_COUNT) {
    throw new InvalidImageError(
      `The image has ${pixelCount} pixels; the limit is ${MAX_PIXEL_COUNT}.`,
    );
  }
  return { pipeline, size };
}
