import { MAX_PHOTO_SIDE, PHOTO_JPEG_QUALITY } from '../../../src/domain/limits';
import { openImage, rejectImage } from '../scan/openImage';

/**
 * Encodes the JPEG again, upright and within `MAX_PHOTO_SIDE`. Only the pixels
 * remain, so a location is dropped whichever segment holds it.
 * @throws InvalidImageError
 */
export async function sanitizePhoto(bytes: Buffer): Promise<Buffer> {
  const { pipeline } = await openImage(bytes, ['jpeg']);
  return pipeline
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer()
    .catch(rejectImage);
}
