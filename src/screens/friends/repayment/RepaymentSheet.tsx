import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { LargeAmountField } from '../../../components/fields/LargeAmountField';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { SaveFooter } from '../../../components/sheets/SaveFooter';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import type { FriendSummary } from '../../../store/people/friendSelectors';
import { CurrencyChip } from '../../shared/CurrencyChip';
import { DateAndNoteFields } from '../../shared/DateAndNoteFields';
import { usePersonResolver } from '../../shared/usePersonResolver';
import { useResultingBalanceFormatter } from '../../shared/useResultingBalanceFormatter';
import { isLongName } from '../isLongName';
import { DeleteRepaymentSheet } from './DeleteRepaymentSheet';
import { type RepaymentTarget, useRepaymentForm } from './useRepaymentForm';

const DIRECTIONS = ['toMe', 'fromMe'] as const;

interface RepaymentSheetProps extends SheetVisibilityProps {
  summary: FriendSummary;
  target?: RepaymentTarget;
}

/** Records a repayment, or edits or deletes one. */
export function RepaymentSheet({
  summary,
  target = {},
  ...sheetProps
}: RepaymentSheetProps): ReactNode {
  const { t } = useTranslation(['friends', 'common']);
  const { haptics } = useServices();
  const { name } = usePersonResolver()(summary.personId);
  const formatResultingBalance = useResultingBalanceFormatter();
  const deleteSheet = useSheet();
  const { form, resultingBalance, ...controls } = useRepaymentForm(
    summary,
    target,
  );
  const { repayment } = target;

  const save = useAsyncAction(async () => {
    if (await controls.submit()) {
      haptics.trigger('success');
      sheetProps.onClose();
    }
  });

  const directionOptions = DIRECTIONS.map(value => ({
    value,
    label: isLongName(name)
      ? t(`repayment.${value}Short`)
      : t(`repayment.${value}`, { name }),
  }));
  return (
    <FormSheet
      {...sheetProps}
      title={t(repayment ? 'repayment.edit' : 'repayment.record')}
      isDirty={controls.isDirty}
      trailing={
        repayment && (
          <IconButton
            icon={Trash}
            label={t('repayment.delete')}
            variant="destructive"
            onPress={deleteSheet.open}
          />
        )
      }
      footer={<SaveFooter save={save} />}
    >
      <SegmentedControl
        options={directionOptions}
        value={form.direction}
        onChange={direction => controls.changeFields({ direction })}
      />
      <LargeAmountField
        label={t('common:fields.amount')}
        currency={form.currency}
        value={form.amountText}
        error={controls.amountError}
        trailing={
          <CurrencyChip
            variant="inset"
            currency={form.currency}
            onChange={controls.changeCurrency}
          />
        }
        onChangeText={controls.changeAmount}
      />
      <DateAndNoteFields
        date={form.date}
        note={form.note}
        noteError={controls.noteError}
        onChange={controls.changeFields}
      />
      {resultingBalance && (
        <Banner
          tone={resultingBalance.amount === 0 ? 'positive' : 'primary'}
          message={formatResultingBalance(summary.personId, resultingBalance)}
        />
      )}
      {repayment && (
        <DeleteRepaymentSheet
          {...deleteSheet.props}
          repayment={repayment}
          onDeleted={sheetProps.onClose}
        />
      )}
    </FormSheet>
  );
}
