import { useScrollToTop } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { TabHeader } from '../../components/layout/TabHeader';
import type { TabScreenProps } from '../../navigation/routes';
import { selectBills } from '../../store/bills/billSelectors';
import { selectTotalBudgetLimit } from '../../store/budgets/budgetSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectSelectedCurrency } from '../../store/preferences/preferenceSelectors';
import {
  selectCurrentMonth,
  selectMonthTotal,
} from '../../store/spending/spendingSelectors';
import { selectRestoreProgress } from '../../store/sync/syncSelectors';
import { EnterManuallyButton } from '../shared/EnterManuallyButton';
import { NoBillsState } from '../shared/NoBillsState';
import { RestoreProgressCard } from '../shared/RestoreProgressCard';
import { SelectedCurrencyChip } from '../shared/SelectedCurrencyChip';
import { useStartBill } from '../shared/useStartBill';
import { useSyncRefreshControl } from '../shared/useSyncRefreshControl';
import { BalanceCards } from './BalanceCards';
import { DraftCard } from './DraftCard';
import { MonthCard } from './MonthCard';
import { RecentBills } from './RecentBills';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const { startScan, startManualBill, continueDraft, sheets } = useStartBill();
  const refreshControl = useSyncRefreshControl();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);
  const month = useAppSelector(selectCurrentMonth);
  const currency = useAppSelector(selectSelectedCurrency);
  const spent = useAppSelector(state =>
    selectMonthTotal(state, month, currency),
  );
  const limit = useAppSelector(state =>
    selectTotalBudgetLimit(state, month, currency),
  );
  const hasBills = useAppSelector(state => selectBills(state).length > 0);
  const isRestoring = useAppSelector(
    state => selectRestoreProgress(state) !== null,
  );
  const hasData = hasBills || spent > 0 || limit !== null;

  return (
    <Screen>
      <TabHeader
        title={t('appName')}
        hasLogo
        trailing={<SelectedCurrencyChip />}
      />
      <ScreenScroll ref={scrollRef} hasTabBar refreshControl={refreshControl}>
        {!hasData && !isRestoring ? (
          <>
            <DraftCard onPress={continueDraft} />
            <NoBillsState
              onScan={startScan}
              onEnterManually={startManualBill}
            />
          </>
        ) : (
          <>
            <RestoreProgressCard />
            {hasData && (
              <MonthCard
                month={month}
                currency={currency}
                spent={spent}
                limit={limit}
              />
            )}
            <ButtonRow>
              <Button
                label={t('actions.scanReceipt')}
                icon={ScanLine}
                onPress={startScan}
              />
              <EnterManuallyButton onPress={startManualBill} />
            </ButtonRow>
            <DraftCard onPress={continueDraft} />
            {hasData && (
              <BalanceCards
                currency={currency}
                onPress={() => navigation.navigate('Friends')}
              />
            )}
            <RecentBills
              isRestoring={isRestoring}
              onSeeAll={() => navigation.navigate('Bills')}
            />
          </>
        )}
      </ScreenScroll>
      {sheets}
    </Screen>
  );
}
