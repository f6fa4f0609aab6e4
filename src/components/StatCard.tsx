import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { Amount } from './Amount';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatCardProps {
  label: string;
  amount: number;
  currency: string;
  color?: ColorName;
  onPress?(): void;
}

/** A labelled amount that takes an equal share of its row. */
export function StatCard({
  label,
  onPress,
  ...amountProps
}: StatCardProps): ReactNode {
  const card = (
    <Card accessible={!onPress} style={[styles.card, !onPress && styles.cell]}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Amount {...amountProps} size="medium" />
    </Card>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.cell}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignSelf: 'stretch' },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
  },
});
