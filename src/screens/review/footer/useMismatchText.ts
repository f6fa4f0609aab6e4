import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/money';
import type { DraftForm } from '../useDraftForm';

/** Returns the size and direction of the difference as a `title`, and the formatted printed total. */
export function useMismatchText({ draft, evaluated }: DraftForm): {
  title: string;
  printedTotal: string;
} {
  const { t } = useTranslation('review');
  const difference = evaluated.total - evaluated.printedTotal.amount;
  return {
    title: t(difference < 0 ? 'mismatch.less' : 'mismatch.more', {
      amount: formatMoney(Math.abs(difference), draft.currency),
    }),
    printedTotal: formatMoney(evaluated.printedTotal.amount, draft.currency),
  };
}
