/** Vowels that Thai writes before the consonant that a name starts with. */
const THAI_LEADING_VOWELS = /^[เแโใไ]+(?=[ก-ฮ])/;

/** Returns the character that an avatar displays for `name`. */
export function getInitial(name: string): string {
  const [initial = ''] = Array.from(
    name.trim().replace(THAI_LEADING_VOWELS, '').toUpperCase(),
  );
  return initial;
}
