import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '../../components/sheets/Sheet';
import { useToast } from '../../components/toast/ToastProvider';
import { getBillBalanceChanges } from '../../domain/balances';
import { formatMoney } from '../../domain/money';
import type { Bill } from '../../domain/records/bill';
import { ME_PERSON_ID } from '../../domain/records/person';
import { getShareAmount } from '../../domain/split';
import { deleteBill } from '../../store/bills/billThunks';
import { useAppDispatch } from '../../store/hooks';
import { DeletionEffects } from './DeletionEffects';

interface DeleteBillSheetProps extends SheetVisibilityProps {
  /** Undefined until the sheet is first opened. */
  bill: Bill | undefined;
  /** Called once the bill is deleted and the sheet has left the screen. */
  onComplete?(): void;
}

/** Confirms a bill's deletion, and names its effect on spending and balances. */
export function DeleteBillSheet({
  bill,
  ...sheetProps
}: DeleteBillSheetProps): ReactNode {
  const { t } = useTranslation(['bills', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  if (bill === undefined) {
    return null;
  }

  const myShare = getShareAmount(bill.shares, ME_PERSON_ID);
  const hasBalanceChanges = getBillBalanceChanges(bill).length > 0;
  const sentences = [
    t(bill.photoKey === null ? 'delete.message' : 'delete.messageWithPhoto', {
      merchant: bill.merchant || t('common:untitledBill'),
      total: formatMoney(bill.total, bill.currency),
    }),
    myShare > 0 &&
      t('delete.expense', { amount: formatMoney(myShare, bill.currency) }),
    !hasBalanceChanges && t('delete.noBalanceChange'),
  ];
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('delete.title')}
      message={sentences.filter(Boolean).join('\n')}
      confirmLabel={t('common:actions.delete')}
      onConfirm={async () => {
        await dispatch(deleteBill(bill));
        sheetProps.onClose();
        showToast({ message: t('delete.done') });
      }}
    >
      {hasBalanceChanges && <DeletionEffects bill={bill} />}
    </ConfirmSheet>
  );
}
