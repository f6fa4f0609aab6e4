import { type ReactNode, type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { AmountField } from '../../../components/fields/AmountField';
import { FieldError } from '../../../components/fields/FieldError';
import { TextField } from '../../../components/fields/TextField';
import { Row } from '../../../components/layout/Row';
import type { DraftItem } from '../../../domain/draft/billDraft';
import { evaluateItem } from '../../../domain/draft/evaluateItem';
import {
  setLineTotal,
  setQuantity,
  setUnitPrice,
} from '../../../domain/draft/itemEdits';
import { useIsTextExtraLarge } from '../../../theme/fontScale';
import { SPACING } from '../../../theme/metrics';
import { useItemErrorFormatter } from './useItemErrorFormatter';
import { useSelectAllOnChange } from './useSelectAllOnChange';

interface ItemFieldsProps {
  item: DraftItem;
  currency: string;
  nameRef: RefObject<TextInput | null>;
  lineTotalRef: RefObject<TextInput | null>;
  onChange(item: DraftItem): void;
  /** Called by the Next key of the last field. */
  onSubmit(): void;
}

/** Every field has a `returnKeyType`, from which iOS adds a Next button above its decimal pad. */
export function ItemFields({
  item,
  currency,
  nameRef,
  lineTotalRef,
  onChange,
  onSubmit,
}: ItemFieldsProps): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const formatItemError = useItemErrorFormatter();
  const isTextExtraLarge = useIsTextExtraLarge();
  const quantityRef = useRef<TextInput>(null);
  const unitPriceRef = useRef<TextInput>(null);
  const lineTotalSelection = useSelectAllOnChange(item.id, item.lineTotalText);
  const { errors } = evaluateItem(item, currency);
  // An amount that is not typed yet is an error only in the list.
  const numberErrors = {
    ...errors,
    name: null,
    lineTotal: errors.lineTotal === 'empty' ? null : errors.lineTotal,
  };

  return (
    <>
      <TextField
        ref={nameRef}
        nextRef={quantityRef}
        label={t('fields.name')}
        placeholder={t('common:optional')}
        autoCorrect={false}
        value={item.name}
        error={errors.name && formatItemError(errors, currency)}
        onChangeText={name => onChange({ ...item, name })}
      />
      <View style={styles.numbers}>
        <Row align="flex-end" canWrap={isTextExtraLarge}>
          <TextField
            ref={quantityRef}
            nextRef={unitPriceRef}
            label={t('fields.quantity')}
            variant="amount"
            inputMode="decimal"
            selectTextOnFocus
            value={item.quantityText}
            isInvalid={numberErrors.quantity !== null}
            onChangeText={text => onChange(setQuantity(item, text, currency))}
            style={isTextExtraLarge ? styles.fullWidth : styles.quantity}
            boxStyle={styles.numberBox}
          />
          <AmountField
            ref={unitPriceRef}
            nextRef={lineTotalRef}
            label={t('fields.unitPrice')}
            currency={currency}
            value={item.unitPriceText}
            isInvalid={numberErrors.unitPrice !== null}
            onChangeText={text => onChange(setUnitPrice(item, text, currency))}
            style={styles.amount}
            boxStyle={styles.numberBox}
          />
          <AmountField
            ref={lineTotalRef}
            label={t('fields.lineTotal')}
            currency={currency}
            returnKeyType="next"
            submitBehavior="submit"
            value={item.lineTotalText}
            selection={lineTotalSelection}
            isInvalid={numberErrors.lineTotal !== null}
            onChangeText={text => onChange(setLineTotal(item, text, currency))}
            onSubmitEditing={onSubmit}
            style={styles.amount}
            boxStyle={styles.numberBox}
          />
        </Row>
        <FieldError message={formatItemError(numberErrors, currency)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { gap: SPACING.xs },
  quantity: { flex: 2 },
  fullWidth: { width: '100%', marginBottom: SPACING.md },
  amount: { flex: 3 },
  numberBox: { paddingRight: SPACING.xs },
});
