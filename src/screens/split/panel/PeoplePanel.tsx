import { type ReactNode, useCallback, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { BillDraft } from '../../../domain/draft/billDraft';
import {
  assignEveryone,
  toggleAssignment,
  unassignItems,
} from '../../../domain/draft/splitEdits';
import type { Share } from '../../../domain/records/bill';
import { SPACING } from '../../../theme/metrics';
import { useItemNameFormatter } from '../../shared/useItemNameFormatter';
import type { SplitActions } from '../useSplitActions';
import { useSplitLayout } from '../useSplitLayout';
import { NextItemButton } from './NextItemButton';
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
  const { isNarrow } = useSplitLayout();
  const formatItemName = useItemNameFormatter();
  const item = draft.items[selectedIndex];
  const title = t('panel.title', { name: formatItemName(item, selectedIndex) });
  useAnnouncement(title);

  // The ref keeps `togglePerson` stable, so selecting an item renders only the tiles that change.
  const itemIdRef = useRef(item.id);
  useLayoutEffect(() => {
    itemIdRef.current = item.id;
  });
  const togglePerson = useCallback(
    (personId: string) =>
      editSplit(current =>
        toggleAssignment(current, itemIdRef.current, personId),
      ),
    [editSplit],
  );

  return (
    <View testID="people-panel" style={styles.panel}>
      <Row>
        <Text
          role="heading"
          variant={isNarrow ? 'label' : 'heading'}
          numberOfLines={isNarrow ? 2 : 1}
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
        {draft.items.length > 1 && (
          <NextItemButton
            items={draft.items}
            selectedIndex={selectedIndex}
            onSelect={onSelect}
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
