import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ErrorScreen } from '../../components/layout/ErrorScreen';
import { Header } from '../../components/layout/Header';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import type { Bill } from '../../domain/records/bill';
import type { StackScreenProps } from '../../navigation/routes';
import { selectBill } from '../../store/bills/billSelectors';
import { startBillEdit } from '../../store/editor/editorThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { DeleteBillSheet } from './DeleteBillSheet';
import { BillContents } from './detail/BillContents';
import { ShareSummaryButton } from './detail/ShareSummaryButton';

/** The scroll offset at which the merchant has passed under the header. */
const MERCHANT_BOTTOM_OFFSET = 44;

export function BillDetailScreen({
  navigation,
  route,
}: StackScreenProps<'BillDetail'>): ReactNode {
  const { t } = useTranslation(['bills', 'common']);
  const dispatch = useAppDispatch();
  const deleteSheet = useSheet();
  const [isMerchantHidden, setIsMerchantHidden] = useState(false);
  // Stays on display behind the confirmation after it has left the store.
  const [billToDelete, setBillToDelete] = useState<Bill | null>(null);
  const bill =
    useAppSelector(state => selectBill(state, route.params.billId)) ??
    billToDelete;

  if (bill === null) {
    return (
      <ErrorScreen
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
      />
    );
  }

  const title = bill.merchant || t('common:untitledBill');
  const actions = (
    <Row>
      <IconButton
        icon={Pencil}
        label={t('detail.edit')}
        onPress={() => {
          dispatch(startBillEdit(bill));
          navigation.navigate('Review');
        }}
      />
      <IconButton
        icon={Trash}
        label={t('detail.delete')}
        onPress={() => {
          setBillToDelete(bill);
          deleteSheet.open();
        }}
      />
    </Row>
  );
  return (
    <Screen footer={<ShareSummaryButton bill={bill} />}>
      <Header
        title={isMerchantHidden ? title : undefined}
        titleLineCount={1}
        onBack={navigation.goBack}
        trailing={actions}
      />
      <BillContents
        bill={bill}
        onScroll={offset =>
          setIsMerchantHidden(offset > MERCHANT_BOTTOM_OFFSET)
        }
      />
      <DeleteBillSheet
        {...deleteSheet.props}
        bill={bill}
        onHidden={() => setBillToDelete(null)}
        onComplete={navigation.goBack}
      />
    </Screen>
  );
}
