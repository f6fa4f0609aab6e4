import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
    <Card style={styles.card}>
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
    <View accessible style={styles.cell}>
      {card}
    </View>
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
