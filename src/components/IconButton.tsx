import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'onSurface' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'negativeContainer', foreground: 'negative' },
  plain: { background: 'transparent', foreground: 'onSurfaceVariant' },
  overlay: { background: 'photoOverlay', foreground: 'onPhotoOverlay' },
} as const;

interface IconButtonProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        variant === 'overlay' && styles.overlay,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon
        icon={icon}
        size={variant === 'plain' ? 20 : 22}
        color={foreground}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  overlay: { width: 48, height: 48, borderRadius: RADIUS.pill },
  disabled: { opacity: 0.35 },
});
