import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { formatVariant, type Screenshot, SIZES, VIEWPORTS } from './variants';

const PHONES_PER_SHEET = 5;
const GAP = 20;
const LABEL_HEIGHT = 44;
const LABEL_FONT_PATH = 'assets/fonts/Figtree-SemiBold.ttf';

async function createTile(
  screenshot: Screenshot,
  index: number,
): Promise<OverlayOptions[]> {
  const { width } = VIEWPORTS[screenshot.size];
  const left = GAP + index * (width + GAP);
  const label = `${screenshot.name} · ${formatVariant(screenshot)}`;
  return [
    {
      input: {
        text: {
          text: label,
          font: 'Figtree SemiBold 16',
          fontfile: LABEL_FONT_PATH,
          width,
          rgba: true,
        },
      },
      left,
      top: 16,
    },
    {
      input: await sharp(screenshot.path).resize(width).toBuffer(),
      left,
      top: LABEL_HEIGHT,
    },
  ];
}

async function writeContactSheet(
  screenshots: Screenshot[],
  sheetPath: string,
): Promise<void> {
  const { width, height } = VIEWPORTS[screenshots[0].size];
  const tiles = await Promise.all(screenshots.map(createTile));
  await sharp({
    create: {
      width: GAP + screenshots.length * (width + GAP),
      height: LABEL_HEIGHT + height + GAP,
      channels: 3,
      background: '#C9C9C0',
    },
  })
    .composite(tiles.flat())
    .toFile(sheetPath);
}

/** Writes the screenshots side by side, one size a sheet and in order of variant, and prints each path. */
export async function writeContactSheets(
  screenshots: Screenshot[],
  outputDirectory: string,
): Promise<void> {
  for (const size of SIZES) {
    const remaining = screenshots
      .filter(screenshot => screenshot.size === size)
      .sort((first, second) =>
        formatVariant(first).localeCompare(formatVariant(second)),
      );
    for (let sheetNumber = 1; remaining.length > 0; sheetNumber++) {
      const sheetScreenshots = remaining.splice(0, PHONES_PER_SHEET);
      const sheetPath = path.join(
        outputDirectory,
        `sheet-${size}-${sheetNumber}.png`,
      );
      await writeContactSheet(sheetScreenshots, sheetPath);
      console.log(sheetPath, ...new Set(sheetScreenshots.map(formatVariant)));
    }
  }
}
