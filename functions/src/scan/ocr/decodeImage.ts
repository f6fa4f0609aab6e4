import sharp from 'sharp';
import { InvalidImageError } from '../InvalidImageError';
import { toGreyImage, type GreyImage } from './greyImage';

const MAX_BYTE_COUNT = 8 * 1024 * 1024;
const MAX_PIXEL_COUNT = 25_000_000;
/** An area rather than a side, so that a long, narrow receipt stays legible. */
const MAX_DECODED_PIXEL_COUNT = 4_000_000;

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

function rejectImage(cause: unknown): never {
  throw new InvalidImageError('The image cannot be decoded.', { cause });
}

/**
 * Decodes `bytes` and applies the EXIF orientation.
 * @throws InvalidImageError. Size and format are checked before any pixel is decoded.
 */
export async function decodeImage(bytes: Buffer): Promise<GreyImage> {
  if (bytes.length === 0 || bytes.length > MAX_BYTE_COUNT) {
    throw new InvalidImageError(
      `The image has ${bytes.length} bytes; expected 1 to ${MAX_BYTE_COUNT}.`,
    );
  }
  const pipeline = sharp(bytes, { autoOrient: true, failOn: 'truncated' });
  const { format, autoOrient: size } = await pipeline
    .metadata()
    .catch(rejectImage);
  if (!SUPPORTED_FORMATS.includes(format)) {
    throw new InvalidImageError(
      `The image format is ${format}; expected JPEG, PNG or WebP.`,
    );
  }
  const pixelCount = size.width * size.height;
  if (pixelCount > MAX_PIXEL_COUNT) {
    throw new InvalidImageError(
      `The image has ${pixelCount} pixels; the limit is ${MAX_PIXEL_COUNT}.`,
    );
  }
  const scale = Math.min(1, Math.sqrt(MAX_DECODED_PIXEL_COUNT / pixelCount));
  return toGreyImage(
    pipeline
      .resize({ width: Math.ceil(size.width * scale) })
      .flatten({ background: 'white' }),
  ).catch(rejectImage);
}
