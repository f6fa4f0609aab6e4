import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { getWeight } from '../../../domain/draft/splitEdits';
import type { Assignment, Share } from '../../../domain/records/bill';
import { hasCustomWeights } from '../../../domain/weight';
import { useFontScale } from '../../../theme/fontScale';
import { useSplitLayout } from '../useSplitLayout';
import { AddPeopleTile } from './AddPeopleTile';
import { PersonTile } from './PersonTile';

const MAX_SINGLE_ROW_COUNT = 4;
const CELL_PADDING = 3;
/** Of a horizontal tile with its cell's padding, at the default text size. */
const ROW_HEIGHT = 54;
const MAX_WINDOW_FRACTION = 0.25;

interface PeopleGridProps {
  shares: readonly Share[];
  /** Of the selected item. */
  assignments: readonly Assignment[];
  currency: string;
  onToggle(personId: string): void;
  onEditPeople(): void;
}

/** One row of large tiles for a few people; for more, a grid of compact tiles that scrolls. */
export function PeopleGrid({
  shares,
  assignments,
  currency,
  onToggle,
  onEditPeople,
}: PeopleGridProps): ReactNode {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const { isShort } = useSplitLayout();
  const isSingleRow = shares.length <= MAX_SINGLE_ROW_COUNT;
  const orientation = isSingleRow ? 'vertical' : 'horizontal';
  // The half row shows that the grid scrolls.
  const visibleRowCount = isShort ? 2.5 : 3.5;
  const maxHeight = Math.min(
    visibleRowCount * ROW_HEIGHT * Math.max(1, fontScale),
    height * MAX_WINDOW_FRACTION,
  );
  const isWeightVisible = hasCustomWeights(assignments);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      style={[styles.scroll, !isSingleRow && { maxHeight }]}
      contentContainerStyle={[styles.content, !isSingleRow && styles.wrapping]}
    >
      {shares.map(share => (
        <View
          key={share.personId}
          style={[styles.cell, isSingleRow ? styles.rowCell : styles.gridCell]}
        >
          <PersonTile
            {...share}
            currency={currency}
            weight={getWeight(assignments, share.personId)}
            isWeightVisible={isWeightVisible}
            orientation={orientation}
            onToggle={onToggle}
          />
        </View>
      ))}
      <View style={[styles.cell, !isSingleRow && styles.gridCell]}>
        <AddPeopleTile orientation={orientation} onPress={onEditPeople} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, margin: -CELL_PADDING },
  // The top padding keeps the first row's badges inside the clipped area.
  content: { flexDirection: 'row', paddingTop: CELL_PADDING },
  wrapping: { flexWrap: 'wrap' },
  cell: { padding: CELL_PADDING },
  rowCell: { flex: 1 },
  gridCell: { width: '33.33%' },
});
