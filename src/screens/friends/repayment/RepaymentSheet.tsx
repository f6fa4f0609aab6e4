import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/fields/FieldError';
import { LargeAmountField } from '../../../components/fields/LargeAmountField';
import { TextField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FormSheet } from '../../../components/sheets/FormSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import type { FriendSummary } from '../../../store/people/friendSelectors';
import { CurrencyChip } from '../../shared/CurrencyChip';
import { DateField } from '../../shared/DateField';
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
      footer={
        <>
          {save.error && (
            <Banner tone="negative" message={t('common:errors.saveFailed')} />
          )}
          <Button
            label={t('common:actions.save')}
            isLoading={save.isPending}
            onPress={save.run}
          />
        </>
      }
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
      <Row align="flex-start">
        <DateField
          date={form.date}
          onChange={date => controls.changeFields({ date })}
          style={styles.half}
        />
        <TextField
          label={t('common:fields.note')}
          placeholder={t('common:optional')}
          value={form.note}
          isInvalid={controls.noteError !== null}
          returnKeyType="done"
          onChangeText={note => controls.changeFields({ note })}
          style={styles.half}
        />
      </Row>
      <FieldError message={controls.noteError} />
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

const styles = StyleSheet.create({ half: { flex: 1 } });
