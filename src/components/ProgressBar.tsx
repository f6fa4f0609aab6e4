import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { useAnimatedNumber } from './useAnimatedNumber';

interface ProgressBarProps {
  /** From 0 to 1. A greater value fills the bar. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  /** Lets a screen reader focus the bar. Otherwise the enclosing button's label includes `label`. */
  isStandalone?: boolean;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  isStandalone = false,
  color = 'primary',
  trackColor = 'surfaceVariant',
  height = 6,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.min(progress, 1) * 100;
  const minWidth = percent > 0 ? height : 0;
  const widthPercent = useAnimatedNumber(percent);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${widthPercent.get()}%`,
  }));
  return (
    <View
      accessible={isStandalone}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View
        style={[
          styles.bar,
          { height, minWidth, backgroundColor: colors[color] },
          widthStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: RADIUS.pill },
});
