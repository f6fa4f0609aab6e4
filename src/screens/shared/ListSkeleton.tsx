import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { ListCard } from '../../components/lists/ListCard';
import { Skeleton } from '../../components/Skeleton';
import { RADIUS, SPACING } from '../../theme/metrics';

const TITLE_WIDTHS = [120, 88, 104];

/** Placeholder rows for a list that a restore may yet fill. */
export function ListSkeleton(): ReactNode {
  return (
    <ListCard aria-hidden>
      {TITLE_WIDTHS.map(titleWidth => (
        <Row key={titleWidth} gap="md" style={styles.row}>
          <Skeleton width={44} height={44} borderRadius={RADIUS.field} />
          <View style={styles.titles}>
            <Skeleton width={titleWidth} height={12} />
            <Skeleton width={64} height={10} />
          </View>
          <Skeleton width={56} height={12} />
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titles: { flex: 1, gap: SPACING.sm },
});
