import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Text } from '../Text';

/** An explanation below a card. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="onSurfaceVariant" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
