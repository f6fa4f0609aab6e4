import type { GreyImage } from './greyImage';
import type { OcrModels } from './models/ocrModels';
import type { OrientedBox } from './orientedBox';
import type { Reading } from './reading';
import { readLatin } from './readLatin';
import { readThai } from './readThai';

const MAX_UNREAD_SPAN = 0.9;
const MIN_GLYPH_CONFIDENCE = 0.8;
const MIN_THAI_CONFIDENCE = 0.7;
const THAI_LOOKALIKE_PATTERN = /[ nual]/;
const THAI_LETTER_PATTERN = /[ก-ะาำเ-ไ]/g;

/** Returns the longest stretch of the box, in box heights, with no trustworthy Latin glyph. */
function measureUnreadSpan(latin: Reading, box: OrientedBox): number {
  const positions = latin.glyphs
    .filter(glyph => glyph.confidence >= MIN_GLYPH_CONFIDENCE)
    .filter(glyph => !THAI_LOOKALIKE_PATTERN.test(glyph.text))
    .map(glyph => glyph.position);
  const ends = [...positions, box.width / box.height];
  return Math.max(...ends.map((end, index) => end - (ends[index - 1] ?? 0)));
}

export async function readBox(
  models: OcrModels,
  image: GreyImage,
  box: OrientedBox,
): Promise<Reading> {
  const latin = await readLatin(models, image, box);
  if (measureUnreadSpan(latin, box) <= MAX_UNREAD_SPAN) {
    return latin;
  }
  const thai = await readThai(models, image, box);
  const letterCount = thai.text.match(THAI_LETTER_PATTERN)?.length ?? 0;
  return letterCount >= 2 &&
    thai.confidence > Math.max(MIN_THAI_CONFIDENCE, latin.confidence)
    ? thai
    : latin;
}
