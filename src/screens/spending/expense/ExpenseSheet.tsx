import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { LargeAmountField } from '../../../components/fields/LargeAmountField';
import { IconButton } from '../../../components/IconButton';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { SaveFooter } from '../../../components/sheets/SaveFooter';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { useAsyncAction } from '../../../components/useAsyncAction';
import type { Expense } from '../../../domain/records/expense';
import { useServices } from '../../../services/ServicesContext';
import { selectCategory } from '../../../store/categories/categorySelectors';
import {
  type ExpenseFields,
  saveExpense,
} from '../../../store/expenses/expenseThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { CategoryField } from '../../shared/CategoryField';
import { CurrencyChip } from '../../shared/CurrencyChip';
import { DateAndNoteFields } from '../../shared/DateAndNoteFields';
import { useCategoryOptions } from '../../shared/useCategoryOptions';
import { DeleteExpenseSheet } from './DeleteExpenseSheet';
import { useExpenseForm } from './useExpenseForm';

interface ExpenseSheetProps extends SheetVisibilityProps {
  /** Null adds an expense. */
  expense: Expense | null;
  onSaved(expense: ExpenseFields): void;
}

/** Adds a manual expense, or edits or deletes one. */
export function ExpenseSheet({
  expense,
  onSaved,
  ...sheetProps
}: ExpenseSheetProps): ReactNode {
  const { t } = useTranslation(['spending', 'common']);
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const amountRef = useRef<TextInput>(null);
  const deleteSheet = useSheet();
  const categoryOptions = useCategoryOptions();
  const {
    form,
    isDirty,
    amountError,
    noteError,
    changeFields,
    validateFields,
  } = useExpenseForm(expense);
  const category = useAppSelector(state =>
    selectCategory(state, form.categoryId),
  );

  const save = useAsyncAction(async () => {
    const fields = validateFields();
    if (fields !== null) {
      await dispatch(saveExpense(fields));
      haptics.trigger('success');
      sheetProps.onClose();
      onSaved(fields);
    }
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t(expense ? 'expense.edit' : 'expense.add')}
      isDirty={isDirty}
      initialFocusRef={expense ? undefined : amountRef}
      trailing={
        expense && (
          <IconButton
            icon={Trash}
            label={t('expense.delete')}
            variant="destructive"
            onPress={deleteSheet.open}
          />
        )
      }
      footer={<SaveFooter save={save} />}
    >
      <LargeAmountField
        ref={amountRef}
        label={t('common:fields.amount')}
        currency={form.currency}
        value={form.amountText}
        error={amountError}
        trailing={
          <CurrencyChip
            variant="inset"
            currency={form.currency}
            onChange={currency => changeFields({ currency })}
          />
        }
        onChangeText={amountText => changeFields({ amountText })}
      />
      <CategoryField
        options={categoryOptions}
        value={category.id}
        onChange={categoryId => changeFields({ categoryId })}
      />
      <DateAndNoteFields
        date={form.date}
        note={form.note}
        noteError={noteError}
        onChange={changeFields}
      />
      {expense && (
        <DeleteExpenseSheet
          {...deleteSheet.props}
          expense={expense}
          onDeleted={sheetProps.onClose}
        />
      )}
    </FormSheet>
  );
}
