import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/createStyleHook';
import { usePanelFontScale } from '../../theme/fontScale';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useBottomPadding } from '../layout/insets';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { useAnimatedNumber } from '../useAnimatedNumber';
import { type Toast, useToast } from './ToastProvider';

/** Clears the tab bar, and a footer with one button, at the default text size. */
const BOTTOM_CLEARANCE = 80;

export type ToastEdge = 'top' | 'bottom';

interface ToastBarProps {
  toast: Toast;
  edge: ToastEdge;
}

export function ToastBar({
  toast: { message, action, bottomOffset = 0 },
  edge,
}: ToastBarProps): ReactNode {
  const styles = useStyles();
  const { hideToast } = useToast();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height : 0,
  );
  const top = useSafeAreaInsets().top + SPACING.xs;
  const bottom =
    Math.max(useBottomPadding(), keyboardHeight) +
    (BOTTOM_CLEARANCE + bottomOffset) * Math.max(1, usePanelFontScale());
  const opacity = useAnimatedNumber(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View
      style={[
        styles.frame,
        edge === 'top' ? { top } : { bottom },
        !action && styles.nonInteractive,
      ]}
    >
      <Animated.View style={[styles.bar, fadeStyle]}>
        <Text
          role="alert"
          variant="label"
          color="onInverseSurface"
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="inversePrimary"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  frame: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  nonInteractive: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
