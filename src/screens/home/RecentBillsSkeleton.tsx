import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { ListCard } from '../../components/lists/ListCard';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { RADIUS, SPACING } from '../../theme/metrics';

const TITLE_WIDTHS = [120, 88, 104];

export function RecentBillsSkeleton(): ReactNode {
  const { t } = useTranslation('home');
  return (
    <>
      <SectionHeader title={t('recentBills')} />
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
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titles: { flex: 1, gap: SPACING.sm },
});
