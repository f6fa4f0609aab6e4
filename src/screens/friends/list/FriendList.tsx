import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useListPadding } from '../../../components/layout/insets';
import { ListCell } from '../../../components/lists/ListCell';
import type { FriendSummary } from '../../../store/people/friendSelectors';
import { SPACING } from '../../../theme/metrics';
import { useSyncRefreshControl } from '../../shared/useSyncRefreshControl';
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
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlashListRef<FriendSummary>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={summaries}
      keyExtractor={summary => summary.personId}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === summaries.length - 1}>
          <FriendRow summary={item} />
        </ListCell>
      )}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={summaries.length > 0 && styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      // Anchoring would follow a friend who moves down the list once settled.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
