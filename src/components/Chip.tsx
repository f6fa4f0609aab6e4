import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  /** On the screen's background. */
  surface: { background: 'surface', foreground: 'onSurface' },
  /** On a card or a sheet. */
  inset: { background: 'background', foreground: 'onSurface' },
  /** On a card or a sheet, for a shortcut such as `+10%`. */
  action: { background: 'background', foreground: 'primary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
} as const;
const SELECTED_COLORS = {
  background: 'primary',
  foreground: 'onPrimary',
} as const;

export type ChipVariant = keyof typeof VARIANTS;

interface ChipProps {
  label: string;
  /** What `label` is the value of. Screen readers say both, as in "Currency: THB". */
  fieldLabel?: string;
  variant?: ChipVariant;
  icon?: IconSource;
  leading?: ReactNode;
  isSelected?: boolean;
  /** Marks a chip that opens a list. */
  hasChevron?: boolean;
  onPress(): void;
}

/** A 36-point pill, centred in a touch target of full size. */
export function Chip({
  label,
  fieldLabel,
  variant = 'surface',
  icon,
  leading,
  isSelected,
  hasChevron = false,
  onPress,
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = isSelected
    ? SELECTED_COLORS
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={
        fieldLabel
          ? t('labelWithValue', { label: fieldLabel, value: label })
          : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          Boolean(leading) && styles.pillWithLeading,
          { backgroundColor: colors[background] },
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <Text
          variant="label"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {hasChevron && <Icon icon={ChevronDown} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  pillWithLeading: { paddingLeft: 10 },
  label: { flexShrink: 1 },
});
