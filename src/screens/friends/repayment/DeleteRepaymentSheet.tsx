import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { formatMoney } from '../../../domain/money';
import type { Repayment } from '../../../domain/records/repayment';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectBalanceWithoutRepayment } from '../../../store/repayments/repaymentSelectors';
import { deleteRepayment } from '../../../store/repayments/repaymentThunks';
import { useResultingBalanceFormatter } from '../../shared/useResultingBalanceFormatter';

interface DeleteRepaymentSheetProps extends SheetVisibilityProps {
  repayment: Repayment;
  onDeleted(): void;
}

export function DeleteRepaymentSheet({
  repayment,
  onDeleted,
  ...sheetProps
}: DeleteRepaymentSheetProps): ReactNode {
  const { t } = useTranslation(['friends', 'common']);
  const dispatch = useAppDispatch();
  const formatResultingBalance = useResultingBalanceFormatter();
  const balance = useAppSelector(state =>
    selectBalanceWithoutRepayment(state, repayment),
  );
  const { amount, currency, personId } = repayment;
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('repayment.deleteTitle', {
        amount: formatMoney(amount, currency),
      })}
      message={formatResultingBalance(personId, { currency, amount: balance })}
      confirmLabel={t('common:actions.delete')}
      onConfirm={async () => {
        await dispatch(deleteRepayment(repayment));
        sheetProps.onClose();
        onDeleted();
      }}
    />
  );
}
