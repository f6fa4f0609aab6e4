import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { MonthPicker } from '../../components/MonthPicker';
import { useSheet } from '../../components/sheets/useSheet';
import { shiftMonth } from '../../domain/dates';
import type { Budget } from '../../domain/records/budget';
import type { StackScreenProps } from '../../navigation/routes';
import { selectBudgetCapacity } from '../../store/budgets/budgetSelectors';
import type { BudgetCopyResult } from '../../store/budgets/budgetThunks';
import { useAppSelector } from '../../store/hooks';
import { CurrencyChip } from '../shared/CurrencyChip';
import { useSelectedCurrency } from '../shared/useSelectedCurrency';
import { BudgetList } from './BudgetList';
import { CopyBudgetsButton } from './CopyBudgetsButton';
import { CopyResultBanner } from './CopyResultBanner';
import { BudgetSheet } from './form/BudgetSheet';
import { FreePlanBanner } from './FreePlanBanner';
import { OtherCurrencies } from './OtherCurrencies';

export function BudgetsScreen({
  navigation,
  route,
}: StackScreenProps<'Budgets'>): ReactNode {
  const { t } = useTranslation('budgets');
  const { month } = route.params;
  const { currency, changeCurrency } = useSelectedCurrency();
  const canAddBudget = useAppSelector(
    state => selectBudgetCapacity(state, month) > 0,
  );
  const budgetSheet = useSheet<Budget | null>();
  const [copyResult, setCopyResult] = useState<BudgetCopyResult | null>(null);

  function showMonth(
    nextMonth: string,
    result: BudgetCopyResult | null = null,
  ): void {
    navigation.setParams({ month: nextMonth });
    setCopyResult(result);
  }

  function showCurrency(nextCurrency: string): void {
    changeCurrency(nextCurrency);
    setCopyResult(null);
  }

  function openPremium(): void {
    budgetSheet.close();
    navigation.navigate('Premium', { reason: 'budgets' });
  }

  const footer = (
    <>
      <Button
        label={t('form.add')}
        icon={Plus}
        onPress={canAddBudget ? () => budgetSheet.open(null) : openPremium}
      />
      <CopyBudgetsButton
        month={month}
        currency={currency}
        // A copy displays its target month, which a double press would copy in turn.
        isDisabled={copyResult !== null}
        onCopied={showMonth}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Header
        title={t('title')}
        onBack={navigation.goBack}
        trailing={<CurrencyChip currency={currency} onChange={showCurrency} />}
      />
      {/* A new key resets the scroll position, so that the result of a copy is visible. */}
      <ScreenScroll key={copyResult ? 'copyResult' : 'budgets'}>
        <MonthPicker month={month} onChange={showMonth} />
        {copyResult && (
          <CopyResultBanner
            result={copyResult}
            sourceMonth={shiftMonth(month, -1)}
            onUpgrade={openPremium}
          />
        )}
        <BudgetList
          month={month}
          currency={currency}
          onEdit={budgetSheet.open}
        />
        <OtherCurrencies
          month={month}
          currency={currency}
          onSelect={showCurrency}
        />
        <FreePlanBanner month={month} onPress={openPremium} />
      </ScreenScroll>
      <BudgetSheet
        key={budgetSheet.key}
        {...budgetSheet.props}
        budget={budgetSheet.data ?? null}
        month={month}
        onSaved={scope => showCurrency(scope.currency)}
        onUpgrade={openPremium}
      />
    </Screen>
  );
}
