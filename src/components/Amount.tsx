import { type ReactNode, useState } from 'react';
import {
  type LayoutChangeEvent,
  StyleSheet,
  Text as NativeText,
  View,
} from 'react-native';
import { getAmountParts } from '../domain/money';
import type { ColorName } from '../theme/colors';
import { useFontScale } from '../theme/fontScale';
import { useTheme } from '../theme/ThemeProvider';
import { MONO_CHARACTER_WIDTH, TYPE_SCALE } from '../theme/typography';
import { Text } from './Text';

const VARIANTS = {
  large: 'amountLarge',
  medium: 'amountMedium',
  regular: 'amount',
  small: 'amountSmall',
} as const;
const FRACTION_COLORS: Partial<Record<ColorName, ColorName>> = {
  onSurface: 'onSurfaceVariant',
  onSummaryCard: 'onSummaryCardVariant',
};
/** In ems. A symbol from another font is wider than a digit. */
const SYMBOL_EXTRA_WIDTH = 0.12;
/** The monospaced font has the Latin-1 symbols and €. */
const WIDE_SYMBOL = /[^ -ÿ€]/;

interface AmountProps {
  /** In minor units. */
  amount: number;
  currency: string;
  size?: keyof typeof VARIANTS;
  color?: ColorName;
  hasSymbol?: boolean;
  /** Prefixes an amount above zero with `+`. */
  hasPlusSign?: boolean;
}

/**
 * An amount on one line. The font is monospaced, so the text's width is known,
 * and its size shrinks in proportion when the layout grants less than that.
 */
export function Amount({
  amount,
  currency,
  size = 'regular',
  color = 'onSurface',
  hasSymbol = true,
  hasPlusSign = false,
}: AmountProps): ReactNode {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const [availableWidth, setAvailableWidth] = useState(Infinity);

  const { sign, symbol, integer, fraction } = getAmountParts(amount, currency);
  const wholePart =
    (hasPlusSign && amount > 0 ? '+' : sign) +
    (hasSymbol ? symbol : '') +
    integer;
  const type = TYPE_SCALE[VARIANTS[size]];
  const widthInEms =
    (wholePart + fraction).length * MONO_CHARACTER_WIDTH +
    (hasSymbol && WIDE_SYMBOL.test(symbol) ? SYMBOL_EXTRA_WIDTH : 0);
  const fullWidth = widthInEms * type.fontSize * fontScale;
  const fontSize = Math.min(fullWidth, availableWidth) / widthInEms;

  function measureWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0, and layout rounds to whole pixels.
    const isConstrained = layout.width > 0 && layout.width < fullWidth - 1;
    setAvailableWidth(isConstrained ? layout.width : Infinity);
  }

  return (
    <View onLayout={measureWidth} style={[styles.frame, { width: fullWidth }]}>
      <Text
        variant={VARIANTS[size]}
        color={color}
        align="right"
        style={{
          // One spare em, outside the frame, keeps the text from wrapping.
          width: (widthInEms + 1) * fontSize,
          fontSize,
          letterSpacing: type.tracking * fontSize,
        }}
      >
        {wholePart}
        {size === 'large' ? (
          <NativeText
            style={{ color: colors[FRACTION_COLORS[color] ?? color] }}
          >
            {fraction}
          </NativeText>
        ) : (
          fraction
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', flexShrink: 1, alignItems: 'flex-end' },
});
