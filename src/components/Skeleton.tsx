import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = RADIUS.card,
}: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.surfaceVariant;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ height, width, borderRadius, backgroundColor }, pulseStyle]}
    />
  );
}
