import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useSheet } from '../../components/sheets/useSheet';
import type { Bill } from '../../domain/records/bill';
import { selectBills } from '../../store/bills/billSelectors';
import { useAppSelector } from '../../store/hooks';
import { EmptyTabBody } from '../shared/EmptyTabBody';
import { NoBillsState } from '../shared/NoBillsState';
import { useStartBill } from '../shared/useStartBill';
import { DeleteBillSheet } from './DeleteBillSheet';
import { BillBrowser } from './list/BillBrowser';
import { NewBillSheet } from './list/NewBillSheet';

export function BillsScreen(): ReactNode {
  const { t } = useTranslation('bills');
  const hasBills = useAppSelector(state => selectBills(state).length > 0);
  const { startScan, startManualBill, sheets } = useStartBill();
  const startProps = { onScan: startScan, onEnterManually: startManualBill };
  const newBillSheet = useSheet();
  const deleteSheet = useSheet<Bill>();
  return (
    <Screen>
      <TabHeader
        title={t('title')}
        trailing={
          <IconButton
            icon={Plus}
            label={t('newBill')}
            variant="tonal"
            onPress={newBillSheet.open}
          />
        }
      />
      {hasBills ? (
        <BillBrowser onDelete={deleteSheet.open} />
      ) : (
        <EmptyTabBody>
          <NoBillsState {...startProps} />
        </EmptyTabBody>
      )}
      <NewBillSheet {...newBillSheet.props} {...startProps} />
      <DeleteBillSheet {...deleteSheet.props} bill={deleteSheet.data} />
      {sheets}
    </Screen>
  );
}
