import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import type { DraftItem } from '../../../domain/draft/billDraft';
import { findUnassignedIndex } from '../../../domain/draft/draftStatus';

interface NextItemButtonProps {
  items: readonly DraftItem[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/**
 * Selects the next unassigned item or, without one, the next item. It stays
 * when all are assigned, or else Everyone would move under a repeated tap.
 */
export function NextItemButton({
  items,
  selectedIndex,
  onSelect,
}: NextItemButtonProps): ReactNode {
  const { t } = useTranslation('split');
  const unassignedIndex =
    findUnassignedIndex(items, selectedIndex + 1) ?? selectedIndex;
  const hasUnassigned = unassignedIndex !== selectedIndex;
  const nextIndex = hasUnassigned
    ? unassignedIndex
    : (selectedIndex + 1) % items.length;
  return (
    <IconButton
      icon={nextIndex < selectedIndex ? ArrowUp : ArrowDown}
      label={t(hasUnassigned ? 'panel.nextUnassigned' : 'panel.next')}
      variant={hasUnassigned ? 'primary' : 'tonal'}
      onPress={() => onSelect(nextIndex)}
    />
  );
}
