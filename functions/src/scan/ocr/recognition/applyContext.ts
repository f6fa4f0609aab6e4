import { findMaxBy } from '../statistics';
import type { Glyph } from './glyph';

const CHARACTER_CLASSES = [/\d/, /[a-z]/i, /\p{Script=Thai}/u];
/** Multiplies a candidate's probability once for each neighbour of its class. */
const NEIGHBOR_FACTOR = 3;

/** Returns undefined for punctuation and spaces. */
function findCharacterClass(text: string): RegExp | undefined {
  return CHARACTER_CLASSES.find(pattern => pattern.test(text));
}

/** Decides between a digit and a letter, such as 0 and O, in favour of the neighbours' character class. */
export function applyContext(glyphs: Glyph[]): Glyph[] {
  const classes = glyphs.map(glyph => findCharacterClass(glyph.text));
  return glyphs.map((glyph, index) => {
    if (!classes[index]) {
      return glyph;
    }
    const countNeighbors = (text: string): number =>
      [classes[index - 1], classes[index + 1]].filter(pattern =>
        pattern?.test(text),
      ).length;
    const [bestText] = findMaxBy(
      [...glyph.candidates],
      ([text, probability]) =>
        probability * NEIGHBOR_FACTOR ** countNeighbors(text),
    );
    return { ...glyph, text: bestText };
  });
}
