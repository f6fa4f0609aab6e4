/** Tests the whole reader, with its real models, through the `scan` command. */
import { spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { photographReceipt } from './synthetic/photographReceipt';
import { renderReceipt } from './synthetic/renderReceipt';
import { ENGLISH_RECEIPT, THAI_RECEIPT } from './synthetic/sampleReceipts';
import {
  createLongReceipt,
  DELIVERY_LINES,
  FINE_PRINT_LINES,
  WEIGHTED_LINES,
  YEN_LINES,
} from './synthetic/testReceipts';

async function photographLines(lines, style = {}) {
  return photographReceipt(await renderReceipt(lines, style), style);
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } });
}

async function createImages() {
  const english = await readFile('dev/receipts/english.jpg');
  const finePrint = await renderReceipt(FINE_PRINT_LINES);
  return {
    english,
    thai: readFile('dev/receipts/thai.jpg'),
    items40: photographLines(createLongReceipt(40).lines),
    items100: photographLines(createLongReceipt(100).lines),
    weighted: photographLines(WEIGHTED_LINES),
    yen: photographLines(YEN_LINES),
    delivery: renderReceipt(DELIVERY_LINES, {
      inkColor: '#eee',
      paperColor: '#151515',
      fontFamily: 'Anuphan',
    }),
    faint: photographLines(ENGLISH_RECEIPT.lines, {
      inkColor: '#dcdad6',
      blurSigma: 1.2,
    }),
    tilted: photographLines(ENGLISH_RECEIPT.lines, { angle: 20 }),
    rotated90: sharp(english).rotate(-90).toBuffer(),
    rotated180: sharp(english).rotate(-180).webp().toBuffer(),
    rotated270: sharp(english).rotate(-270).toBuffer(),
    exif: sharp(english)
      .rotate(-90)
      .resize(4000, 3000)
      .withMetadata({ orientation: 6 })
      .toBuffer(),
    blank: createBlankImage(600, 800).jpeg().toBuffer(),
    dense: createBlankImage(5120, 4500)
      .composite([{ input: finePrint, tile: true }])
      .jpeg({ quality: 40 })
      .toBuffer(),
    truncated: english.subarray(0, english.length / 2),
    oversized: createBlankImage(6000, 4200).jpeg().toBuffer(),
    text: Buffer.from('not an image'),
  };
}

/** The command's output for each image, by name. */
const results = {};

beforeAll(async () => {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'salueng-scan-'));
  const files = [];
  for (const [name, image] of Object.entries(await createImages())) {
    const file = path.join(directory, name);
    await writeFile(file, await image);
    files.push(file);
  }
  const { stdout, stderr } = spawnSync(
    'npm',
    ['run', '-s', 'scan', '--', '--date', '2027-01-08', ...files],
    { encoding: 'utf8' },
  );
  await rm(directory, { recursive: true });
  if (stdout === '') {
    throw new Error(stderr);
  }
  for (const line of stdout.trim().split('\n')) {
    const result = JSON.parse(line);
    results[path.basename(result.file)] = result;
  }
}, 240_000);

describe('kinds of receipt', () => {
  test('reads an English receipt with added charges', () => {
    expect(results.english).toMatchObject({
      ...ENGLISH_RECEIPT.label,
      merchant: expect.stringMatching(/^baan suan kitchen$/i),
    });
  });

  test('reads a Thai receipt', () => {
    expect(results.thai).toMatchObject(THAI_RECEIPT.label);
  });

  test('reads VAT that the total includes', () => {
    expect(results.thai.includedTax).toBe(4200);
  });

  test.each([40, 100])('reads every amount of %i items', itemCount => {
    const { items } = results[`items${itemCount}`];
    expect(items.map(item => item.lineTotal)).toEqual(
      createLongReceipt(itemCount).lineTotals,
    );
  });

  test('reads weighted items', () => {
    expect(results.weighted.items).toMatchObject([
      { name: 'Mango', quantity: 1.25, lineTotal: 10000 },
      { name: 'Pork belly', quantity: 0.456, lineTotal: 11400 },
    ]);
  });

  test('reads yen', () => {
    expect(results.yen).toMatchObject({
      currency: 'JPY',
      items: [{ lineTotal: 1960 }, { lineTotal: 450 }],
      total: 2410,
    });
  });

  test('reads a dark food-delivery screenshot', () => {
    expect(results.delivery).toMatchObject({
      items: [{ lineTotal: 18000 }, { lineTotal: 4500 }],
      serviceCharge: 1500,
      discount: 3000,
      total: 21000,
    });
  });
});

describe('kinds of photo', () => {
  const { items } = ENGLISH_RECEIPT.label;

  test.each(['faint', 'tilted'])('reads a %s receipt', name => {
    expect(results[name]).toMatchObject({ items });
  });

  test.each([90, 180, 270])(
    'rotates a photo without EXIF by %i°',
    photoRotation => {
      expect(results[`rotated${photoRotation}`]).toMatchObject({
        items,
        photoRotation,
      });
    },
  );

  test('applies EXIF orientation 6 to a 4000×3000 JPEG', () => {
    expect(results.exif).toMatchObject({ items, photoRotation: 0 });
  });

  test('locates a row alike in an upright and a sideways photo', () => {
    const { x, y } = results.english.items[0].boundingBox;
    expect(results.rotated90.items[0].boundingBox).toMatchObject({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });

  test('finds nothing in a photo without a receipt', () => {
    expect(results.blank).toMatchObject({ items: [], total: null });
  });
});

test.each([
  ['dense', /^InvalidImageError: .*the limit is/],
  ['truncated', /^InvalidImageError: .*cannot be decoded/],
  ['oversized', /^InvalidImageError: .*25200000 pixels/],
  ['text', /^InvalidImageError: .*cannot be decoded/],
])('refuses the %s file', (name, expectedError) => {
  expect(results[name].error).toMatch(expectedError);
});
