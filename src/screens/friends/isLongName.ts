const MAX_INLINE_NAME_LENGTH = 12;

/** In a short label, a long name would push out the words that say who paid whom. */
export function isLongName(name: string): boolean {
  return name.length > MAX_INLINE_NAME_LENGTH;
}
