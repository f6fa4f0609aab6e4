import sharp from 'sharp';
import { MAX_PHOTO_SIDE, PHOTO_JPEG_QUALITY } from '../../../src/domain/limits';

export interface PhotoStyle {
  /** Clockwise, in degrees. */
  angle?: number;
  /** The standard deviation of the lens blur, in pixels. */
  blurSigma?: number;
}

/** In pixels: the width of table that shows on each side of the paper. */
const TABLE_MARGIN = 100;

function drawTable(width: number, height: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <radialGradient id="wood" r="0.75">
        <stop stop-color="#54402f"/><stop offset="1" stop-color="#211812"/>
      </radialGradient>
      <rect width="100%" height="100%" fill="url(#wood)"/>
    </svg>`,
  );
}

function drawShade(width: number, height: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <linearGradient id="shade" x2="0.6" y2="1">
        <stop offset="0.3" stop-opacity="0"/><stop offset="1" stop-opacity="0.16"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#shade)"/>
    </svg>`,
  );
}

/** Returns `paper` lying on a dark table, as a JPEG of the size and quality that the app uploads. */
export async function photographReceipt(
  paper: Buffer,
  { angle = -2, blurSigma = 0.6 }: PhotoStyle = {},
): Promise<Buffer> {
  const { data: tiltedPaper, info } = await sharp(paper)
    .rotate(angle, { background: 'transparent' })
    .toBuffer({ resolveWithObject: true });
  const width = info.width + 2 * TABLE_MARGIN;
  const height = info.height + 2 * TABLE_MARGIN;
  const scene = await sharp(drawTable(width, height))
    .composite([{ input: tiltedPaper }, { input: drawShade(width, height) }])
    .toBuffer();
  return sharp(scene)
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .blur(blurSigma)
    .jpeg({ quality: 100 * PHOTO_JPEG_QUALITY })
    .toBuffer();
}
