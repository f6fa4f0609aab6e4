import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

interface PremiumHeadlineProps {
  title: string;
  message: string;
  /** A logo above the title, which replaces the card's watermark. */
  children?: ReactNode;
}

export function PremiumHeadline({
  title,
  message,
  children,
}: PremiumHeadlineProps): ReactNode {
  return (
    <SummaryCard hasMark={!children} style={styles.card}>
      {children}
      <Text role="heading" variant="title" color="onSummaryCard">
        {title}
      </Text>
      <Text variant="caption" color="onSummaryCardVariant">
        {message}
      </Text>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
