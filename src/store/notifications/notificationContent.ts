import { weakMapMemoize } from '@reduxjs/toolkit';
import type { BudgetAlert } from '../../domain/budgets/budgetAlert';
import { getCategoryName } from '../../domain/categories';
import { createCurrencyComparator } from '../../domain/currency';
import { formatDate } from '../../domain/dateFormat';
import type { Language } from '../../domain/language';
import { formatShortMoney } from '../../domain/money';
import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import { createI18n } from '../../i18n/createI18n';
import type { LocalNotification } from '../../services/notifications';
import { selectCategory } from '../categories/categorySelectors';
import {
  selectLanguage,
  selectPreferences,
} from '../preferences/preferenceSelectors';
import type { RootState } from '../rootReducer';
import { selectMonthTotal } from '../spending/spendingSelectors';

const getTranslator = weakMapMemoize((language: Language) =>
  createI18n(language).getFixedT(language, 'notifications'),
);

export function createAlertNotification(
  state: RootState,
  alert: BudgetAlert,
): LocalNotification {
  const language = selectLanguage(state);
  const t = getTranslator(language);
  const { spent, budget } = alert;
  const { categoryId, currency, limit, month } = budget;
  const kind = getAlertKind(alert);
  const values = {
    budget:
      categoryId === null
        ? t('alert.overallBudget')
        : t('alert.categoryBudget', {
            category: getCategoryName(
              selectCategory(state, categoryId),
              language,
            ),
          }),
    difference: formatShortMoney(Math.abs(limit - spent), currency),
    limit: formatShortMoney(limit, currency),
    month: formatDate(month, language, 'month'),
    percent: Math.floor((spent * 100) / limit),
  };
  return {
    id: `budgetAlert_${budget.id}`,
    channel: { id: 'budgetAlerts', name: t('budgetAlerts.title') },
    title: t(`alert.${kind}.title`, values),
    body: t(`alert.${kind}.body`, values),
    target: { month, currency },
  };
}

function getAlertKind({
  spent,
  budget,
}: BudgetAlert): 'nearLimit' | 'atLimit' | 'overLimit' {
  if (spent === budget.limit) {
    return 'atLimit';
  }
  return spent < budget.limit ? 'nearLimit' : 'overLimit';
}

/** One id a month, so that scheduling the next summary cannot replace one whose delivery is late. */
export function getSummaryNotificationId(month: string): string {
  return `monthlySummary_${month}`;
}

/**
 * Returns null for a month without expenses. An account's summary states no
 * amount, because another phone can change the total while this app is closed.
 */
export function createSummaryNotification(
  state: RootState,
  month: string,
): LocalNotification | null {
  const { defaultCurrency, language } = selectPreferences(state);
  const currencies = Array.from(state.indexes.spendingByCurrency.keys())
    .filter(currency => selectMonthTotal(state, month, currency) > 0)
    .sort(createCurrencyComparator(defaultCurrency));
  if (currencies.length === 0) {
    return null;
  }

  const t = getTranslator(language);
  const totals = currencies
    .map(currency =>
      formatShortMoney(selectMonthTotal(state, month, currency), currency),
    )
    .join(' + ');
  return {
    id: getSummaryNotificationId(month),
    channel: { id: 'monthlySummary', name: t('monthlySummary.title') },
    title: t('summary.title', { month: formatDate(month, language, 'month') }),
    body:
      state.session.ownerId === SIGNED_OUT_OWNER_ID
        ? t('summary.bodyWithTotals', { totals })
        : t('summary.body'),
    target: { month, currency: currencies[0] },
  };
}
