import { useTranslation } from 'react-i18next';
import type { DraftItem } from '../../domain/draft/billDraft';

/** An unnamed item is numbered, as it is on Review. */
export function useItemName(item: DraftItem, index: number): string {
  const { t } = useTranslation('review');
  return item.name.trim() || t('items.untitled', { number: index + 1 });
}
