import { MAX_PHOTO_SIDE, PHOTO_JPEG_QUALITY } from '../../../src/domain/limits';
import { ServiceError } from '../../../src/services/ServiceError';

/** Returns the URI of any file that the user chooses, or null if the user cancels. */
export function openFileDialog(): Promise<string | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? URL.createObjectURL(file) : null);
    };
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** The browser applies the EXIF orientation when it decodes an image element. */
export async function encodePhoto(uri: string): Promise<string> {
  const image = new Image();
  image.src = uri;
  try {
    await image.decode();
  } catch (error) {
    throw new ServiceError('invalidImage', `Cannot decode ${uri}: ${error}`);
  }
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE / Math.max(image.width, image.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  const context = canvas.getContext('2d')!;
  // JPEG has no alpha channel, and transparent pixels would become black.
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY).split(',')[1];
}
