import { MAX_NAME_LENGTH } from './limits';
import { normalizeSearchText } from './textSearch';

export type NameResult =
  { ok: true; name: string } | { ok: false; reason: 'empty' | 'tooLong' };

/** Cleans the spacing of a typed name, and checks its length. */
export function parseName(text: string): NameResult {
  const name = text.trim().replace(/\s+/g, ' ');
  if (normalizeSearchText(name) === '') {
    return { ok: false, reason: 'empty' };
  }
  return name.length > MAX_NAME_LENGTH
    ? { ok: false, reason: 'tooLong' }
    : { ok: true, name };
}
