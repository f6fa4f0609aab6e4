import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/metrics';
import { Logo } from './Logo';

interface SummaryCardProps extends ViewProps {
  hasMark?: boolean;
}

/** The teal card for a screen's dominant number. Its text uses the `onSummaryCard` colours. */
export function SummaryCard({
  hasMark = true,
  style,
  children,
  ...viewProps
}: SummaryCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {hasMark && (
        <Logo
          size={150}
          color="onSummaryCardVariant"
          quarterColor="onSummaryCard"
          style={styles.mark}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    overflow: 'hidden',
    padding: SPACING.xl,
    borderRadius: RADIUS.summaryCard,
    backgroundColor: colors.summaryCard,
  },
  mark: { position: 'absolute', top: -22, right: -34, opacity: 0.08 },
}));
