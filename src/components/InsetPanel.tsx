import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/metrics';

/** Groups a few lines of detail on a sheet. */
export function InsetPanel({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.background,
  },
}));
