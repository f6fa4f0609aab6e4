import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { LargeAmountField } from '../../../components/fields/LargeAmountField';
import { IconButton } from '../../../components/IconButton';
import { InsetPanel } from '../../../components/InsetPanel';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { SaveFooter } from '../../../components/sheets/SaveFooter';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { formatDate } from '../../../domain/dateFormat';
import { shiftMonth } from '../../../domain/dates';
import type { Budget, BudgetScope } from '../../../domain/records/budget';
import { useLanguage } from '../../../i18n/useLanguage';
import { useServices } from '../../../services/ServicesContext';
import { saveBudget } from '../../../store/budgets/budgetThunks';
import { useAppDispatch } from '../../../store/hooks';
import { CurrencyChip } from '../../shared/CurrencyChip';
import { useBudgetName } from '../../shared/useBudgetName';
import { FreePlanBanner } from '../FreePlanBanner';
import { BudgetCategoryField } from './BudgetCategoryField';
import { DeleteBudgetSheet } from './DeleteBudgetSheet';
import { SpentAmountRow } from './SpentAmountRow';
import { useBudgetForm } from './useBudgetForm';

interface BudgetSheetProps extends SheetVisibilityProps {
  /** Null adds a budget to `month`. */
  budget: Budget | null;
  month: string;
  onSaved(scope: BudgetScope): void;
  onUpgrade(): void;
}

/** Adds a budget, or changes its limit or deletes it. */
export function BudgetSheet({
  budget,
  month,
  onSaved,
  onUpgrade,
  ...sheetProps
}: BudgetSheetProps): ReactNode {
  const { t } = useTranslation('budgets');
  const language = useLanguage();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const limitRef = useRef<TextInput>(null);
  const deleteSheet = useSheet();
  const {
    form,
    isDirty,
    limitError,
    categoryError,
    changeFields,
    validateFields,
  } = useBudgetForm(budget, month);
  const name = useBudgetName(form.categoryId);
  // A sync can fill the free plan while the form is open.
  const [isRefused, setIsRefused] = useState(false);

  const save = useAsyncAction(async () => {
    const limit = validateFields();
    if (limit === null) {
      return;
    }
    if (await dispatch(saveBudget(form, limit))) {
      haptics.trigger('success');
      sheetProps.onClose();
      onSaved(form);
    } else {
      setIsRefused(true);
    }
  });

  return (
    <FormSheet
      {...sheetProps}
      title={budget ? name : t('form.add')}
      isDirty={isDirty}
      initialFocusRef={budget ? undefined : limitRef}
      trailing={
        budget && (
          <IconButton
            icon={Trash}
            label={t('delete.action')}
            variant="destructive"
            onPress={deleteSheet.open}
          />
        )
      }
      footer={
        <>
          {isRefused && (
            <FreePlanBanner month={form.month} onPress={onUpgrade} />
          )}
          <SaveFooter save={save} />
        </>
      }
    >
      <LargeAmountField
        ref={limitRef}
        label={t('form.limit', {
          month: formatDate(form.month, language, 'month'),
        })}
        isLabelHidden={false}
        currency={form.currency}
        value={form.limitText}
        error={limitError}
        trailing={
          budget === null && (
            <CurrencyChip
              variant="inset"
              currency={form.currency}
              onChange={currency => changeFields({ currency })}
            />
          )
        }
        onChangeText={limitText => changeFields({ limitText })}
      />
      {budget === null && (
        <BudgetCategoryField
          categoryId={form.categoryId}
          error={categoryError}
          onChange={categoryId => changeFields({ categoryId })}
        />
      )}
      <InsetPanel>
        <SpentAmountRow scope={form} />
        <SpentAmountRow
          scope={{ ...form, month: shiftMonth(form.month, -1) }}
        />
      </InsetPanel>
      {budget && (
        <DeleteBudgetSheet
          {...deleteSheet.props}
          budget={budget}
          onDeleted={sheetProps.onClose}
        />
      )}
    </FormSheet>
  );
}
