import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { useListPadding } from '../../../components/layout/insets';
import { ListCell } from '../../../components/lists/ListCell';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { StatusMessage } from '../../../components/StatusMessage';
import type { HistoryRecord } from '../../../domain/balances';
import { useAppSelector } from '../../../store/hooks';
import { selectFriendHistory } from '../../../store/people/historySelectors';
import { usePagedRows } from '../../shared/usePagedRows';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  personId: string;
  /** Scrolls with the history, above its title. */
  header: ReactNode;
  onPressRecord(record: HistoryRecord): void;
  onScroll(offset: number): void;
}

export function HistoryList({
  personId,
  header,
  onPressRecord,
  onScroll,
}: HistoryListProps): ReactNode {
  const { t } = useTranslation('friends');
  const padding = useListPadding('footer');
  const records = useAppSelector(state => selectFriendHistory(state, personId));
  const pagedListProps = usePagedRows(
    useCallback(rowCount => records.slice(0, rowCount), [records]),
  );
  return (
    <FlashList
      {...pagedListProps}
      keyExtractor={record => record.id}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === records.length - 1}>
          <HistoryRow
            record={item}
            personId={personId}
            onPress={onPressRecord}
          />
        </ListCell>
      )}
      ListHeaderComponent={
        <>
          {header}
          <SectionHeader title={t('history.title')} isInList />
        </>
      }
      ListEmptyComponent={
        <Card>
          <StatusMessage
            icon={History}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        </Card>
      }
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      // Anchoring would scroll the balances away when a repayment is added.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      showsVerticalScrollIndicator={false}
    />
  );
}
