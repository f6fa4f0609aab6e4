import { useEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

/**
 * Returns a `selection` that covers `text` for one render after `itemId` changes.
 * A field that stays focused from item to item never triggers `selectTextOnFocus`.
 */
export function useSelectAllOnChange(
  itemId: string,
  text: string,
): TextInputProps['selection'] {
  const [renderedItemId, setRenderedItemId] = useState(itemId);
  useEffect(() => setRenderedItemId(itemId), [itemId]);
  return itemId === renderedItemId ? undefined : { start: 0, end: text.length };
}
