import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/metrics';

/** A padded surface. `ListCard` is the one for rows. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
