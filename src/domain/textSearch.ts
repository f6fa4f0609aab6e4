/**
 * Returns the form in which names are compared and searched: lower case, single
 * spaces, no Latin accents, and one spelling of Thai letters that have two.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\u200b/g, '')
    .replace(/เเ/g, 'แ')
    .replace(/\u0e4d([\u0e48-\u0e4b])/g, '$1\u0e4d')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
