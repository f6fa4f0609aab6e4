import { createGlyph, type Glyph } from './glyph';

const CHARACTER_KINDS = [/\d/, /[a-z]/i, /\p{Script=Thai}/u];
const NEIGHBOR_BOOST = 3;

function findKind(text = ''): RegExp | undefined {
  return CHARACTER_KINDS.find(kind => kind.test(text));
}

/** Resolves a doubt between a digit and a letter, such as 0 or O, in favour of the neighbours' kind. */
export function applyContext(glyphs: Glyph[]): Glyph[] {
  return glyphs.map((glyph, index) => {
    if (!findKind(glyph.text)) {
      return glyph;
    }
    const neighborKinds = [index - 1, index + 1].flatMap(
      at => findKind(glyphs[at]?.text) ?? [],
    );
    const boosted = [...glyph.candidates].map(([text, probability]) => {
      const matches = neighborKinds.filter(kind => kind === findKind(text));
      return [text, probability * NEIGHBOR_BOOST ** matches.length] as const;
    });
    return {
      ...glyph,
      text: createGlyph(new Map(boosted), glyph.position).text,
    };
  });
}
