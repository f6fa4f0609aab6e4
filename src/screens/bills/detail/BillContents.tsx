import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListPadding } from '../../../components/layout/insets';
import { ListCard } from '../../../components/lists/ListCard';
import { ListCell } from '../../../components/lists/ListCell';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import type { Bill } from '../../../domain/records/bill';
import { BillItemRow } from './BillItemRow';
import { BillSummaryCard } from './BillSummaryCard';
import { PersonShareRow } from './PersonShareRow';
import { TotalsCard } from './TotalsCard';

interface BillContentsProps {
  bill: Bill;
  onScroll(offset: number): void;
}

/** The scrolling body of Bill detail. */
export function BillContents({ bill, onScroll }: BillContentsProps): ReactNode {
  const { t } = useTranslation('bills');
  const padding = useListPadding('footer');
  const header = (
    <>
      <BillSummaryCard bill={bill} />
      {bill.shares.length > 1 && (
        <>
          <SectionHeader title={t('detail.shares')} isInList />
          <ListCard>
            {bill.shares.map(share => (
              <PersonShareRow key={share.personId} bill={bill} share={share} />
            ))}
          </ListCard>
        </>
      )}
      <SectionHeader title={t('detail.items')} isInList />
    </>
  );
  return (
    <FlashList
      data={bill.items}
      keyExtractor={item => item.id}
      renderItem={({ index }) => (
        <ListCell
          isFirst={index === 0}
          isLast={index === bill.items.length - 1}
        >
          <BillItemRow bill={bill} itemIndex={index} />
        </ListCell>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={<TotalsCard bill={bill} />}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      // Anchoring on an item would move a person's row away as it expands.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      showsVerticalScrollIndicator={false}
    />
  );
}
