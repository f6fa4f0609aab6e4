import sharp, { type Region, type Sharp } from 'sharp';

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

function toPipeline({ data, width, height }: GreyImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

/** Stretches `area` of the image to `width` by `height` pixels. */
export function resizeArea(
  image: GreyImage,
  area: Region,
  width: number,
  height: number,
): Promise<GreyImage> {
  return toGreyImage(
    toPipeline(image).extract(area).resize(width, height, { fit: 'fill' }),
  );
}

/** Rotates clockwise by `degrees`. */
export function rotateImage(
  image: GreyImage,
  degrees: number,
): Promise<GreyImage> {
  return toGreyImage(toPipeline(image).rotate(degrees));
}
