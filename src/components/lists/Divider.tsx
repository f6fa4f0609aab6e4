import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/metrics';

/** The inset line between two rows of a card. */
export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  divider: {
    height: 1,
    marginHorizontal: SPACING.lg,
    backgroundColor: colors.border,
  },
}));
