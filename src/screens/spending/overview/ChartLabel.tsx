import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';

export const MAX_LABEL_FONT_SCALE = 1.3;

interface ChartLabelProps {
  text: string;
  isSelected: boolean;
}

/** Can be wider than its column, so it takes no touches from the adjacent ones. */
export function ChartLabel({ text, isSelected }: ChartLabelProps): ReactNode {
  return (
    <View style={styles.frame}>
      <Text
        variant={isSelected ? 'smallStrong' : 'small'}
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 56, pointerEvents: 'none' },
});
