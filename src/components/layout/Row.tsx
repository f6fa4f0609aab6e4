import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/metrics';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  canWrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  canWrap = false,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        canWrap && styles.wrapping,
        { columnGap: SPACING[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
