import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

const SWEEP_TIMING = { duration: 1800, easing: Easing.inOut(Easing.sin) };
const TRAIL_HEIGHT = 96;
const LINE_HEIGHT = 3;

/** A line that sweeps down its parent. Under Reduce Motion it rests in the middle. */
export function ScanLine(): ReactNode {
  const { accent } = useTheme().colors;
  const [height, setHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 0.5 : 0);
  const sweepStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.9, 1], [0, 1, 1, 0]),
    transform: [{ translateY: progress.get() * height - TRAIL_HEIGHT }],
  }));

  useEffect(() => {
    if (!isMotionReduced) {
      progress.set(withRepeat(withTiming(1, SWEEP_TIMING), -1));
    }
  }, [isMotionReduced, progress]);

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={sweepStyle}>
        <Svg width="100%" height={TRAIL_HEIGHT + LINE_HEIGHT}>
          <Defs>
            <LinearGradient id="trail" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={accent} stopOpacity={0} />
              <Stop offset={1} stopColor={accent} stopOpacity={0.4} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={TRAIL_HEIGHT} fill="url(#trail)" />
          <Rect
            y={TRAIL_HEIGHT}
            width="100%"
            height={LINE_HEIGHT}
            fill={accent}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}
