import sharp, { type Sharp } from 'sharp';

// Each image is processed once, so the operation cache would only retain memory.
sharp.cache(false);

/** One byte a pixel, row by row, from 0 (black) to 255 (white). */
export interface GreyImage {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

export async function toGreyImage(pipeline: Sharp): Promise<GreyImage> {
  const { data, info } = await pipeline
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Rotates clockwise by `degrees`. */
export function rotateImage(
  { data, width, height }: GreyImage,
  degrees: number,
): Promise<GreyImage> {
  return toGreyImage(
    sharp(data, { raw: { width, height, channels: 1 } }).rotate(degrees),
  );
}
