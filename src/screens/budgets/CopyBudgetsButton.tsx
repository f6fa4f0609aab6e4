import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAsyncAction } from '../../components/useAsyncAction';
import { formatDate } from '../../domain/dateFormat';
import { shiftMonth } from '../../domain/dates';
import { useLanguage } from '../../i18n/useLanguage';
import { selectBudgets } from '../../store/budgets/budgetSelectors';
import {
  type BudgetCopyResult,
  copyBudgetsToNextMonth,
} from '../../store/budgets/budgetThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface CopyBudgetsButtonProps {
  month: string;
  currency: string;
  isDisabled: boolean;
  onCopied(targetMonth: string, result: BudgetCopyResult): void;
}

/** Copies the budgets of `month` to the next month or, if it has none, the previous month's into it. */
export function CopyBudgetsButton({
  month,
  currency,
  isDisabled,
  onCopied,
}: CopyBudgetsButtonProps): ReactNode {
  const { t } = useTranslation(['budgets', 'common']);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const sourceMonth = useAppSelector(state =>
    [month, shiftMonth(month, -1)].find(
      candidate => selectBudgets(state, candidate, currency).length > 0,
    ),
  );
  const copy = useAsyncAction(async (source: string) =>
    onCopied(
      shiftMonth(source, 1),
      await dispatch(copyBudgetsToNextMonth(source, currency)),
    ),
  );
  if (sourceMonth === undefined) {
    return null;
  }
  return (
    <>
      {copy.error && (
        <Banner tone="negative" message={t('common:errors.saveFailed')} />
      )}
      <Button
        label={
          sourceMonth === month
            ? t('copy.toNextMonth')
            : t('copy.fromMonth', {
                month: formatDate(sourceMonth, language, 'month'),
              })
        }
        icon={Copy}
        variant="tonal"
        isDisabled={isDisabled}
        isLoading={copy.isPending}
        onPress={() => copy.run(sourceMonth)}
      />
    </>
  );
}
