import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Badge } from '../../../components/Badge';
import { Chip } from '../../../components/Chip';
import { getCurrencySymbol } from '../../../domain/currency';
import type { ChargeName, DraftCharge } from '../../../domain/draft/billDraft';
import {
  createFixedCharge,
  findWholePercent,
  PRESET_PERCENTS,
  setCharge,
} from '../../../domain/draft/chargeEdits';
import type { DraftForm } from '../useDraftForm';
import { AmountRow } from './AmountRow';

interface ChargeRowProps {
  form: DraftForm;
  name: ChargeName;
  inputRef: RefObject<TextInput | null>;
  nextRef?: RefObject<TextInput | null>;
}

/** A discount, service charge or tax, as an amount or a percentage. Its chip switches between the two. */
export function ChargeRow({
  form: { draft, evaluated, editDraft },
  name,
  inputRef,
  nextRef,
}: ChargeRowProps): ReactNode {
  const { t } = useTranslation('review');
  const { currency } = draft;
  const { unit, text } = draft[name];
  const charge = evaluated[name];
  const label = t(`fields.${name}`);
  const presetPercent = PRESET_PERCENTS[name];

  function changeCharge(changed: DraftCharge): void {
    editDraft(current => setCharge(current, name, changed));
  }

  function switchToPercent(): void {
    changeCharge({ unit: 'percent', text: String(presetPercent ?? '') });
    if (presetPercent === null) {
      inputRef.current?.focus();
    }
  }

  function renderDetail(): ReactNode {
    if (unit === 'percent') {
      return (
        <View style={styles.computedAmount}>
          <Amount
            amount={name === 'discount' ? -charge.amount : charge.amount}
            currency={currency}
            size="small"
            color="onSurfaceVariant"
          />
        </View>
      );
    }
    const percent = findWholePercent(
      charge,
      name === 'tax' && draft.isTaxIncluded,
    );
    return (
      evaluated.subtotal > 0 &&
      percent !== null && <Badge label={`${percent}%`} />
    );
  }

  function renderUnitChip(): ReactNode {
    if (unit === 'percent') {
      return (
        <Chip
          variant="action"
          label={getCurrencySymbol(currency)}
          fieldLabel={t('charges.useAmount', { field: label })}
          onPress={() =>
            changeCharge(createFixedCharge(charge.amount, currency))
          }
        />
      );
    }
    return (
      text === '' && (
        <Chip
          variant="action"
          label={presetPercent === null ? '%' : `+${presetPercent}%`}
          fieldLabel={t('charges.usePercent', { field: label })}
          onPress={switchToPercent}
        />
      )
    );
  }

  return (
    <AmountRow
      ref={inputRef}
      nextRef={nextRef}
      label={label}
      currency={currency}
      value={text}
      field={charge}
      isPercent={unit === 'percent'}
      isSubtracted={name === 'discount'}
      detail={renderDetail()}
      control={renderUnitChip()}
      onChangeText={changedText => changeCharge({ unit, text: changedText })}
    />
  );
}

const styles = StyleSheet.create({ computedAmount: { width: '100%' } });
