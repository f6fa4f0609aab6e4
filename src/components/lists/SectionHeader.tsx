import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { Text } from '../Text';
import { type TextAction, TextButton } from '../TextButton';

interface SectionHeaderProps {
  title: string;
  action?: TextAction;
  /** Adds the spacing that `ScreenScroll` puts between its children and a list does not. */
  isInList?: boolean;
}

export function SectionHeader({
  title,
  action,
  isInList = false,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, isInList ? styles.inList : styles.inScroll]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
  inScroll: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  inList: {
    minHeight: MIN_TOUCH_SIZE + SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
});
