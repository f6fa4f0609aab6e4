import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AmountField,
  type AmountFieldProps,
} from '../../../components/fields/AmountField';
import { FieldError } from '../../../components/fields/FieldError';
import { useAmountErrorFormatter } from '../../../components/fields/useAmountErrorFormatter';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import type { DecimalErrorReason } from '../../../domain/decimal';
import { formatOptionalAmount } from '../../../domain/draft/createDraft';
import type { EvaluatedField } from '../../../domain/draft/optionalField';
import { useFontScale } from '../../../theme/fontScale';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { MONO_CHARACTER_WIDTH, TYPE_SCALE } from '../../../theme/typography';

/** The field grows from this many characters, to fit its text and a sign. */
const MIN_CHARACTER_COUNT = 8;
/** The field's padding, border and caret, in points. */
const FIELD_INSET = 34;
/** With less room than this for the label, the field moves to a line of its own. */
const MIN_LABEL_WIDTH = 60;

interface AmountRowProps extends Pick<
  AmountFieldProps,
  'ref' | 'nextRef' | 'label' | 'currency' | 'value' | 'autoFocus'
> {
  /** The parsed `value`. */
  field: EvaluatedField;
  isPercent?: boolean;
  /** Displays a minus sign before a value. */
  isSubtracted?: boolean;
  /** Follows the label. */
  detail?: ReactNode;
  /** Precedes the field. */
  control?: ReactNode;
  onChangeText(text: string): void;
}

/** A row of the charges card: a label and an optional amount, which is formatted when its field blurs. */
export function AmountRow({
  field,
  isPercent = false,
  isSubtracted = false,
  detail,
  control,
  ...fieldProps
}: AmountRowProps): ReactNode {
  const { label, currency, value, onChangeText } = fieldProps;
  const { t } = useTranslation('review');
  const formatAmountError = useAmountErrorFormatter();
  const fontScale = useFontScale();
  const fontSize = TYPE_SCALE.amount.fontSize * fontScale;
  const width =
    Math.max(value.length + 1, MIN_CHARACTER_COUNT) *
      MONO_CHARACTER_WIDTH *
      fontSize +
    FIELD_INSET;

  function formatError(reason: DecimalErrorReason): string {
    if (!isPercent) {
      return formatAmountError(reason, currency);
    }
    return t(
      reason === 'tooLarge'
        ? 'errors.percentTooLarge'
        : 'errors.percentInvalid',
    );
  }

  function formatValue(): void {
    const text = formatOptionalAmount(Math.abs(field.amount), currency);
    if (!isPercent && field.error === null && text !== value) {
      onChangeText(text);
    }
  }

  const percentProps = isPercent && {
    placeholder: '0',
    trailing: renderAffix('%'),
  };
  return (
    <View style={styles.row}>
      <Row canWrap justify="flex-end">
        <Row
          canWrap
          style={[styles.label, { minWidth: MIN_LABEL_WIDTH * fontScale }]}
        >
          <Text style={styles.labelText}>{label}</Text>
          {detail}
        </Row>
        {control}
        <AmountField
          {...fieldProps}
          {...percentProps}
          leading={isSubtracted && value !== '' && renderAffix('−')}
          isLabelHidden
          isInvalid={field.error !== null}
          align="right"
          returnKeyType={fieldProps.nextRef ? 'next' : 'done'}
          onBlur={formatValue}
          style={[styles.field, { width }]}
          boxStyle={styles.box}
        />
      </Row>
      <FieldError message={field.error && formatError(field.error)} />
    </View>
  );
}

function renderAffix(symbol: string): ReactNode {
  return (
    <Text variant="amount" color="onSurfaceVariant">
      {symbol}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  label: { flex: 1 },
  labelText: { flexShrink: 1 },
  field: { maxWidth: '50%' },
  box: { minHeight: MIN_TOUCH_SIZE, gap: 2 },
});
