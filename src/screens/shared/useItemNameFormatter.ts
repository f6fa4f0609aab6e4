import { useTranslation } from 'react-i18next';

/** Returns a function that gives an item's name or, without one, its number on the bill. */
export function useItemNameFormatter(): (
  item: { name: string },
  index: number,
) => string {
  const { t } = useTranslation('review');
  return ({ name }, index) =>
    name.trim() || t('items.untitled', { number: index + 1 });
}
