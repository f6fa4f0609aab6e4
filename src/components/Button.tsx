import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconSource } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  plain: { background: 'transparent', foreground: 'primary' },
  destructive: { background: 'negativeFill', foreground: 'onNegativeFill' },
} as const;
const DISABLED_COLORS = {
  background: 'surfaceVariant',
  foreground: 'onSurfaceVariant',
} as const;

export interface ButtonProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconSource;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled
    ? DISABLED_COLORS
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <Spinner color={foreground} />}
      {!isLoading && icon && (
        <Icon
          icon={icon}
          size={size === 'small' ? 18 : 20}
          color={foreground}
        />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  regular: { minHeight: 54 },
  small: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
