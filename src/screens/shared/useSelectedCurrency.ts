import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/toast/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSelectedCurrency } from '../../store/preferences/preferenceSelectors';
import { saveSelectedCurrency } from '../../store/preferences/preferenceThunks';

interface SelectedCurrency {
  currency: string;
  /** Never rejects: a failed write is displayed as a toast. */
  changeCurrency(currency: string): Promise<void>;
}

/** The currency that Home, Spending and Budgets share. */
export function useSelectedCurrency(): SelectedCurrency {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectSelectedCurrency);
  return {
    currency,
    changeCurrency: nextCurrency =>
      dispatch(saveSelectedCurrency(nextCurrency)).catch(() =>
        showToast({ message: t('errors.saveFailed') }),
      ),
  };
}
