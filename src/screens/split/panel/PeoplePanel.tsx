import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { BillDraft } from '../../../domain/draft/billDraft';
import { findUnassignedIndex } from '../../../domain/draft/draftStatus';
import {
  assignEveryone,
  toggleAssignment,
  unassignItems,
} from '../../../domain/draft/splitEdits';
import type { Share } from '../../../domain/records/bill';
import { SPACING } from '../../../theme/metrics';
import { useItemName } from '../useItemName';
import type { SplitActions } from '../useSplitActions';
import { PeopleGrid } from './PeopleGrid';

interface PeoplePanelProps {
  draft: BillDraft;
  shares: readonly Share[];
  selectedIndex: number;
  actions: SplitActions;
  onSelect(index: number): void;
  onEditPeople(): void;
}

/** Assigns the selected item. Every control that an item needs is here, within the thumb's reach. */
export function PeoplePanel({
  draft,
  shares,
  selectedIndex,
  actions: { editSplit },
  onSelect,
  onEditPeople,
}: PeoplePanelProps): ReactNode {
  const { t } = useTranslation('split');
  const item = draft.items[selectedIndex];
  const title = t('panel.title', { name: useItemName(item, selectedIndex) });
  const nextIndex = findUnassignedIndex(draft.items, selectedIndex + 1);
  const togglePerson = useCallback(
    (personId: string) =>
      editSplit(current => toggleAssignment(current, item.id, personId)),
    [editSplit, item.id],
  );
  useAnnouncement(title);
  return (
    <View testID="people-panel" style={styles.panel}>
      <Row>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        {item.assignments.length === draft.personIds.length ? (
          <TextButton
            label={t('panel.clear')}
            onPress={() =>
              editSplit(current => unassignItems(current, [item.id]))
            }
          />
        ) : (
          <TextButton
            label={t('panel.everyone')}
            onPress={() =>
              editSplit(current => assignEveryone(current, item.id))
            }
          />
        )}
        {nextIndex !== null && (
          <IconButton
            icon={nextIndex < selectedIndex ? ArrowUp : ArrowDown}
            label={t('panel.nextUnassigned')}
            variant="tonal"
            isDisabled={nextIndex === selectedIndex}
            onPress={() => onSelect(nextIndex)}
          />
        )}
      </Row>
      <PeopleGrid
        shares={shares}
        assignments={item.assignments}
        currency={draft.currency}
        onToggle={togglePerson}
        onEditPeople={onEditPeople}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, marginTop: -SPACING.xs },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
