import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../theme/metrics';

export const MAX_HEADER_FONT_SCALE = 1.3;

export const headerStyles = StyleSheet.create({
  header: {
    minHeight: SPACING.xs + MIN_TOUCH_SIZE + SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
