import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorScreen } from '../../components/layout/ErrorScreen';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { type HistoryRecord, isRepayment } from '../../domain/balances';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectFriendSummary } from '../../store/people/friendSelectors';
import { selectPerson } from '../../store/people/peopleSelectors';
import { FriendMenu } from './detail/FriendMenu';
import { FriendOverview, NAME_BOTTOM_OFFSET } from './detail/FriendOverview';
import { HistoryList } from './detail/HistoryList';
import { RepaymentSheet } from './repayment/RepaymentSheet';
import type { RepaymentTarget } from './repayment/useRepaymentForm';

export function FriendDetailScreen({
  navigation,
  route,
}: StackScreenProps<'FriendDetail'>): ReactNode {
  const { t } = useTranslation(['friends', 'common']);
  const { personId } = route.params;
  const friend = useAppSelector(state => selectPerson(state, personId));
  const summary = useAppSelector(state => selectFriendSummary(state, personId));
  const [isNameHidden, setIsNameHidden] = useState(false);
  const repaymentSheet = useSheet<RepaymentTarget>();
  const openRepaymentSheet = repaymentSheet.open;

  const openRecord = useCallback(
    (record: HistoryRecord) =>
      isRepayment(record)
        ? openRepaymentSheet({ repayment: record })
        : navigation.navigate('BillDetail', { billId: record.id }),
    [navigation, openRepaymentSheet],
  );

  if (summary === null) {
    return (
      <ErrorScreen
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <Screen
      footer={
        <Button
          label={t('repayment.record')}
          icon={HandCoins}
          onPress={() => openRepaymentSheet({})}
        />
      }
    >
      <Header
        title={isNameHidden ? friend?.name : undefined}
        titleLineCount={1}
        trailing={
          friend && (
            <FriendMenu
              friend={friend}
              summary={summary}
              onDeleted={navigation.goBack}
            />
          )
        }
        onBack={navigation.goBack}
      />
      <HistoryList
        personId={personId}
        header={
          <FriendOverview
            summary={summary}
            onPressBalance={currency => openRepaymentSheet({ currency })}
          />
        }
        onPressRecord={openRecord}
        onScroll={offset => setIsNameHidden(offset > NAME_BOTTOM_OFFSET)}
      />
      <RepaymentSheet
        key={repaymentSheet.key}
        {...repaymentSheet.props}
        summary={summary}
        target={repaymentSheet.data}
      />
    </Screen>
  );
}
