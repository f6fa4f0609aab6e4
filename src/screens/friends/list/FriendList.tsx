import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useListPadding } from '../../../components/layout/insets';
import { ListCell } from '../../../components/lists/ListCell';
import type { FriendSummary } from '../../../store/people/friendSelectors';
import { SPACING } from '../../../theme/metrics';
import { FriendRow } from './FriendRow';

interface FriendListProps {
  summaries: FriendSummary[];
  bottomEdge: 'tabBar' | 'safeArea';
  header: ReactElement;
  footer?: ReactElement;
}

export function FriendList({
  summaries,
  bottomEdge,
  header,
  footer,
}: FriendListProps): ReactNode {
  const padding = useListPadding(bottomEdge);
  return (
    <FlashList
      data={summaries}
      keyExtractor={summary => summary.personId}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === summaries.length - 1}>
          <FriendRow summary={item} />
        </ListCell>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={summaries.length > 0 && styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
