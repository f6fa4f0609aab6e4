import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/toast/ToastProvider';
import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../store/thunk';

/** Returns a function that dispatches a save, and reports its failure in a toast. */
export function useSettingSaver(): (save: AppThunk<Promise<void>>) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  return save => {
    dispatch(save).catch(() => showToast({ message: t('errors.saveFailed') }));
  };
}
