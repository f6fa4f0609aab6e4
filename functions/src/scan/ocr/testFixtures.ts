/** Builders shared by the OCR unit tests. */
import { createGlyph, type Glyph } from './recognition/glyph';
import type { GreyImage } from './image/greyImage';
import type { OrientedBox } from './orientedBox';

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
 * `doubts` replaces the candidates at an index of `text`.
 */
export function createGlyphs(
  text: string,
  doubts: Record<number, Record<string, number>> = {},
): Glyph[] {
  return [...text]
    .map((character, index) => {
      const candidates = doubts[index] ?? { [character]: 0.99 };
      return createGlyph(new Map(Object.entries(candidates)), index / 2);
    })
    .filter(glyph => glyph.text !== '_');
}
