import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import type { DayTotal } from '../../../domain/spending/expenseList';
import { SPACING } from '../../../theme/metrics';
import { useDateLabel } from '../../shared/useDateLabel';

interface DayHeadingProps extends DayTotal {
  currency: string;
  isFirst: boolean;
}

export function DayHeading({
  date,
  total,
  currency,
  isFirst,
}: DayHeadingProps): ReactNode {
  const label = useDateLabel(date);
  return (
    <Row
      accessible
      role="heading"
      justify="space-between"
      style={[styles.heading, !isFirst && styles.laterHeading]}
    >
      <Text variant="captionStrong" color="onSurfaceVariant">
        {label}
      </Text>
      <Amount
        amount={total}
        currency={currency}
        size="small"
        color="onSurfaceVariant"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  laterHeading: { paddingTop: SPACING.lg },
});
