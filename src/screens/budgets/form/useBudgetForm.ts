import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useStore } from 'react-redux';
import { useAmountErrorFormatter } from '../../../components/fields/useAmountErrorFormatter';
import { formatPlainAmount, parsePositiveAmount } from '../../../domain/money';
import type { Budget, BudgetScope } from '../../../domain/records/budget';
import {
  selectHasBudget,
  selectNewBudgetScope,
} from '../../../store/budgets/budgetSelectors';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';

interface BudgetForm extends BudgetScope {
  limitText: string;
}

interface BudgetFormControls {
  form: BudgetForm;
  isDirty: boolean;
  limitError: string | null;
  categoryError: string | null;
  changeFields(changes: Partial<BudgetForm>): void;
  /** Returns the limit. Returns null, and displays the errors, if a field is invalid. */
  validateFields(): number | null;
}

/** Holds the form for `budget`, or for a new budget in `month` if it is null. */
export function useBudgetForm(
  budget: Budget | null,
  month: string,
): BudgetFormControls {
  const { t } = useTranslation('budgets');
  const formatAmountError = useAmountErrorFormatter();
  const store = useStore<RootState>();
  const [initialForm] = useState((): BudgetForm =>
    budget
      ? {
          ...budget,
          limitText: formatPlainAmount(budget.limit, budget.currency),
        }
      : { ...selectNewBudgetScope(store.getState(), month), limitText: '' },
  );
  const [form, setForm] = useState(initialForm);
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  // Set only on validation: a successful save also makes the budget exist.
  const [categoryError, setCategoryError] = useState<string | null>(null);
  const isDuplicate = useAppSelector(
    state => budget === null && selectHasBudget(state, form),
  );
  const { currency } = form;
  const parsed = parsePositiveAmount(form.limitText, currency);
  return {
    form,
    isDirty: !shallowEqual(form, initialForm),
    limitError:
      hasFailedValidation && !parsed.ok
        ? formatAmountError(parsed.reason, currency)
        : null,
    categoryError: isDuplicate ? categoryError : null,
    changeFields: changes => setForm(current => ({ ...current, ...changes })),
    validateFields() {
      setHasFailedValidation(!parsed.ok);
      setCategoryError(isDuplicate ? t('form.exists') : null);
      return parsed.ok && !isDuplicate ? parsed.amount : null;
    },
  };
}
