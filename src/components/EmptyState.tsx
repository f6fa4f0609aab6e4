import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { ReceiptIllustration } from './ReceiptIllustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen that has no content yet. `StatusMessage` is the smaller form. */
export function EmptyState({
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <ReceiptIllustration />
      <Text
        role="heading"
        variant="largeTitle"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: 310,
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  title: { marginTop: SPACING.lg },
  actions: { gap: SPACING.md, marginTop: SPACING.xl },
});
