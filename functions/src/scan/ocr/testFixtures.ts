/** Builders shared by the OCR unit tests. */
import type { GreyImage } from './image/greyImage';
import type { OcrModels } from './models/ocrModels';
import type { OrientedBox } from './orientedBox';
import { createLexicon } from './recognition/correctSpelling';
import { createGlyph, type Glyph } from './recognition/glyph';

export function createBox(overrides: Partial<OrientedBox>): OrientedBox {
  return {
    x: 0,
    y: 0,
    width: 100,
    height: 20,
    angle: 0,
    bend: [],
    ...overrides,
  };
}

export function createImage(
  width: number,
  height: number,
  getLevel: (x: number, y: number) => number,
): GreyImage {
  const data = Uint8Array.from({ length: width * height }, (_, index) =>
    getLevel(index % width, Math.floor(index / width)),
  );
  return { data, width, height };
}

/**
 * Returns evenly spaced, confident glyphs. `_` leaves a position empty, and
 * `candidatesByIndex` replaces the candidates at an index of `text`.
 */
export function createGlyphs(
  text: string,
  candidatesByIndex: Record<number, Record<string, number>> = {},
): Glyph[] {
  return [...text]
    .map((character, index) => {
      const candidates = candidatesByIndex[index] ?? { [character]: 0.99 };
      return createGlyph(new Map(Object.entries(candidates)), index / 2);
    })
    .filter(glyph => glyph.text !== '_');
}

/** Returns a recogniser's output that reads as `text` in `alphabet`, with `marks` ending each frame. */
export function createFrames(
  text: string,
  alphabet: string[],
  {
    confidence = 1,
    marks = [],
  }: { confidence?: number; marks?: number[] } = {},
): Float32Array {
  // A blank after each character keeps repeated ones apart.
  const frames = [...text]
    .flatMap(character => [character, ''])
    .flatMap(character => [
      ...alphabet.map(entry => (entry === character ? confidence : 0)),
      ...marks,
    ]);
  return Float32Array.from(frames);
}

/** Returns models that detect and read nothing, except for `overrides`. */
export function createModels(overrides: Partial<OcrModels>): OcrModels {
  return {
    detector: async ({ data }) => new Float32Array(data.length),
    latinRecognizer: async () => new Float32Array(),
    latinAlphabet: [''],
    thaiRecognizer: async () => new Float32Array(),
    thaiAlphabet: { bases: [''], vowels: [], tones: [] },
    thaiLexicon: createLexicon([]),
    ...overrides,
  };
}

/** A detector that marks every dark pixel as text. */
export async function detectDarkPixels({
  data,
}: GreyImage): Promise<Float32Array> {
  return Float32Array.from(data, level => 1 - level / 255);
}
