import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyleHook } from '../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnimatedNumber } from './useAnimatedNumber';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const widthPercent = 100 / options.length;
  const selectedIndex = options.findIndex(option => option.value === value);
  const leftPercent = useAnimatedNumber(selectedIndex * widthPercent);
  const positionStyle = useAnimatedStyle(() => ({
    left: `${leftPercent.get()}%`,
  }));
  return (
    <View role="radiogroup" style={styles.track}>
      <Animated.View
        style={[
          styles.thumbFrame,
          { width: `${widthPercent}%` },
          positionStyle,
        ]}
      >
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="label"
            color={index === selectedIndex ? 'primary' : 'onSurfaceVariant'}
            align="center"
            numberOfLines={2}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: SPACING.xs },
  thumb: {
    flex: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
