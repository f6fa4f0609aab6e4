import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { v4 as createId } from 'uuid';
import { useAmountErrorFormatter } from '../../../components/fields/useAmountErrorFormatter';
import { DEFAULT_CATEGORY_ID } from '../../../domain/categories';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { formatPlainAmount, parsePositiveAmount } from '../../../domain/money';
import type { Expense } from '../../../domain/records/expense';
import { selectToday } from '../../../store/device/deviceSlice';
import type { ExpenseFields } from '../../../store/expenses/expenseThunks';
import { useAppSelector } from '../../../store/hooks';
import { selectSelectedCurrency } from '../../../store/preferences/preferenceSelectors';

interface ExpenseForm extends Omit<ExpenseFields, 'amount'> {
  amountText: string;
}

interface ExpenseFormControls {
  form: ExpenseForm;
  isDirty: boolean;
  amountError: string | null;
  noteError: string | null;
  changeFields(changes: Partial<ExpenseForm>): void;
  /** Returns null, and displays the errors, if a field is invalid. */
  validateFields(): ExpenseFields | null;
}

/** Holds the form for `expense`, or for a new expense if it is null. */
export function useExpenseForm(expense: Expense | null): ExpenseFormControls {
  const { t } = useTranslation();
  const formatAmountError = useAmountErrorFormatter();
  const date = useAppSelector(selectToday);
  const currency = useAppSelector(selectSelectedCurrency);
  const [initialForm] = useState((): ExpenseForm =>
    expense
      ? {
          ...expense,
          amountText: formatPlainAmount(expense.amount, expense.currency),
        }
      : {
          id: createId(),
          amountText: '',
          categoryId: DEFAULT_CATEGORY_ID,
          currency,
          date,
          note: '',
        },
  );
  const [form, setForm] = useState(initialForm);
  const [isValidated, setIsValidated] = useState(false);

  const { amountText, ...fields } = form;
  const parsed = parsePositiveAmount(amountText, form.currency);
  const note = form.note.trim();
  const noteError =
    note.length > MAX_NOTE_LENGTH
      ? t('errors.tooLong', { maximum: MAX_NOTE_LENGTH })
      : null;
  return {
    form,
    isDirty: !shallowEqual(form, initialForm),
    amountError:
      isValidated && !parsed.ok
        ? formatAmountError(parsed.reason, form.currency)
        : null,
    noteError,
    changeFields: changes => setForm(current => ({ ...current, ...changes })),
    validateFields() {
      setIsValidated(true);
      return parsed.ok && noteError === null
        ? { ...fields, note, amount: parsed.amount }
        : null;
    },
  };
}
