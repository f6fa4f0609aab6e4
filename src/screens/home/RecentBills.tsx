import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/lists/ListCard';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { StatusMessage } from '../../components/StatusMessage';
import { selectBills } from '../../store/bills/billSelectors';
import { useAppSelector } from '../../store/hooks';
import { BillRow } from '../shared/BillRow';
import { ListSkeleton } from '../shared/ListSkeleton';

const RECENT_BILL_COUNT = 5;

interface RecentBillsProps {
  isRestoring: boolean;
  onSeeAll(): void;
}

export function RecentBills({
  isRestoring,
  onSeeAll,
}: RecentBillsProps): ReactNode {
  const { t } = useTranslation('home');
  const bills = useAppSelector(selectBills).slice(0, RECENT_BILL_COUNT);
  if (bills.length === 0 && isRestoring) {
    return (
      <>
        <SectionHeader title={t('recentBills')} />
        <ListSkeleton />
      </>
    );
  }
  if (bills.length === 0) {
    return (
      <Card>
        <StatusMessage
          icon={ReceiptText}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('recentBills')}
        action={{ label: t('seeAll'), onPress: onSeeAll }}
      />
      <ListCard>
        {bills.map(bill => (
          <BillRow key={bill.id} bill={bill} detail="personCount" />
        ))}
      </ListCard>
    </>
  );
}
