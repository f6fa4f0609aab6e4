import { openImage, rejectImage } from '../../openImage';
import { toGreyImage, type GreyImage } from './greyImage';

/** An area rather than a side, so that a long, narrow receipt stays legible. */
const MAX_DECODED_PIXEL_COUNT = 4_000_000;

/** @throws InvalidImageError */
export async function decodeImage(bytes: Buffer): Promise<GreyImage> {
  const { pipeline, size } = await openImage(bytes);
  const scale = Math.sqrt(MAX_DECODED_PIXEL_COUNT / (size.width * size.height));
  return toGreyImage(
    pipeline
      .resize({ width: Math.ceil(size.width * Math.min(1, scale)) })
      .flatten({ background: 'white' }),
  ).catch(rejectImage);
}
