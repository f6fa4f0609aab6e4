import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getAmountParts } from '../../domain/money';
import { useFontScale } from '../../theme/fontScale';
import { MONO_CHARACTER_WIDTH, TYPE_SCALE } from '../../theme/typography';
import { Text } from '../Text';
import { AmountField, type AmountFieldProps } from './AmountField';

/** The width of a sheet's margins and the box's padding. */
const INSET_WIDTH = 74;
const CURRENCY_CHIP_WIDTH = 76;

/** A form's main amount, with its currency symbol. Long text steps down in size to fit. */
export function LargeAmountField(fieldProps: AmountFieldProps): ReactNode {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const { symbol } = getAmountParts(0, fieldProps.currency);
  const widthInEms = (symbol + fieldProps.value).length * MONO_CHARACTER_WIDTH;
  const reservedWidth =
    INSET_WIDTH + (fieldProps.trailing ? CURRENCY_CHIP_WIDTH : 0);
  const maxFontSize = (width - reservedWidth) / widthInEms / fontScale;
  const variant =
    (['amountLarge', 'amountMedium'] as const).find(
      name => TYPE_SCALE[name].fontSize <= maxFontSize,
    ) ?? 'amount';
  return (
    <AmountField
      isLabelHidden
      variant={variant}
      leading={
        <Text aria-hidden variant={variant}>
          {symbol}
        </Text>
      }
      boxStyle={styles.box}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ box: { minHeight: 72, gap: 0 } });
