import { getBendAt, toImagePoint, type OrientedBox } from '../orientedBox';
import { clamp } from '../statistics';
import type { GreyImage } from './greyImage';

/** Bounds the time that one output pixel takes. */
const MAX_SAMPLES_PER_SIDE = 4;
/** The width, in source pixels, that one interpolated sample represents well. */
const SAMPLE_WIDTH = 1.7;
/** Just over one pixel, so that a sample always has a column to its right and a row below it. */
const EDGE_INSET = 1.001;

/** Bilinear interpolation. A point outside the image takes the nearest edge's level. */
function sampleLevel(image: GreyImage, x: number, y: number): number {
  const { data, width, height } = image;
  const column = clamp(x - 0.5, 0, width - EDGE_INSET);
  const row = clamp(y - 0.5, 0, height - EDGE_INSET);
  const left = Math.trunc(column);
  const top = Math.trunc(row);
  const upperIndex = top * width + left;
  const lowerIndex = upperIndex + width;
  const upperLevel =
    data[upperIndex] +
    (data[upperIndex + 1] - data[upperIndex]) * (column - left);
  const lowerLevel =
    data[lowerIndex] +
    (data[lowerIndex + 1] - data[lowerIndex]) * (column - left);
  return upperLevel + (lowerLevel - upperLevel) * (row - top);
}

function countSamples(pixelSize: number): number {
  return clamp(Math.ceil(pixelSize / SAMPLE_WIDTH), 1, MAX_SAMPLES_PER_SIDE);
}

/**
 * Resamples `box` into a straight image of `width` by `height` pixels. When it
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
  const stepX = -rowStep * Math.sin(box.angle);
  const stepY = rowStep * Math.cos(box.angle);
  const sampleWeight = 1 / (columnSampleCount * rowSampleCount);
  const levels = new Float32Array(width * height);

  for (let index = 0; index < width * columnSampleCount; index++) {
    const column = Math.floor(index / columnSampleCount);
    const localX = (index + 0.5) * columnStep - box.width / 2;
    const top = getBendAt(box, localX) + (rowStep - box.height) / 2;
    let { x, y } = toImagePoint(box, { x: localX, y: top });
    for (let row = 0; row < height; row++) {
      for (let sample = 0; sample < rowSampleCount; sample++) {
        levels[row * width + column] += sampleWeight * sampleLevel(image, x, y);
        x += stepX;
        y += stepY;
      }
    }
  }
  return { data: new Uint8ClampedArray(levels), width, height };
}
