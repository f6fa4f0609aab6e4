import type { Category } from './categories';
import { type NameResult, parseName } from './name';
import { normalizeSearchText } from './textSearch';

export type CategoryNameResult =
  NameResult | { ok: false; reason: 'duplicate'; category: Category };

/** Compares with both names of each of `categories`, so that a change of language creates no duplicate. */
export function parseCategoryName(
  text: string,
  categories: readonly Category[],
): CategoryNameResult {
  const result = parseName(text);
  if (!result.ok) {
    return result;
  }
  const normalizedName = normalizeSearchText(result.name);
  const category = categories.find(({ nameEn, nameTh }) =>
    [nameEn, nameTh].map(normalizeSearchText).includes(normalizedName),
  );
  return category ? { ok: false, reason: 'duplicate', category } : result;
}
