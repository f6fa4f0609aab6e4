import type { GreyImage } from './greyImage';
import { getPointAt, type OrientedBox } from './orientedBox';

const MAX_SAMPLES_PER_SIDE = 4;

/** Bilinear interpolation. A point outside the image takes the nearest edge's level. */
function sampleLevel(image: GreyImage, x: number, y: number): number {
  const { data, width, height } = image;
  const column = Math.max(0, Math.min(width - 1.001, x - 0.5));
  const row = Math.max(0, Math.min(height - 1.001, y - 0.5));
  const left = Math.floor(column);
  const top = Math.floor(row);
  const upper = top * width + left;
  const lower = upper + width;
  const upperLevel =
    data[upper] + (data[upper + 1] - data[upper]) * (column - left);
  const lowerLevel =
    data[lower] + (data[lower + 1] - data[lower]) * (column - left);
  return upperLevel + (lowerLevel - upperLevel) * (row - top);
}

function countSamples(pixelSize: number): number {
  return Math.max(1, Math.min(MAX_SAMPLES_PER_SIDE, Math.round(pixelSize)));
}

/**
 * Resamples `box` into an upright image of `width` by `height` pixels. When it
 * shrinks, each pixel averages a grid of samples, so that thin strokes survive.
 */
export function cropBox(
  image: GreyImage,
  box: OrientedBox,
  width: number,
  height: number,
): GreyImage {
  const columnSampleCount = countSamples(box.width / width);
  const rowSampleCount = countSamples(box.height / height);
  const columnStep = box.width / (width * columnSampleCount);
  const rowStep = box.height / (height * rowSampleCount);
  const stepX = columnStep * Math.cos(box.angle);
  const stepY = columnStep * Math.sin(box.angle);
  const sampleWeight = 1 / (columnSampleCount * rowSampleCount);
  const levels = new Float32Array(width * height);

  for (let row = 0; row < height * rowSampleCount; row++) {
    const offset = Math.floor(row / rowSampleCount) * width;
    let { x, y } = getPointAt(
      box,
      (columnStep - box.width) / 2,
      (row + 0.5) * rowStep - box.height / 2,
    );
    for (let column = 0; column < width; column++) {
      for (let sample = 0; sample < columnSampleCount; sample++) {
        levels[offset + column] += sampleWeight * sampleLevel(image, x, y);
        x += stepX;
        y += stepY;
      }
    }
  }
  return { data: new Uint8ClampedArray(levels), width, height };
}
