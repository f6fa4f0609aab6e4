import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/toast/ToastProvider';
import { useServices } from '../../services/ServicesContext';
import type { LinkTarget } from '../../services/system';

/** Returns a function that opens a page outside the app, and reports a failure in a toast. */
export function useOpenLink(): (target: LinkTarget) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showToast } = useToast();
  return target => {
    links
      .open(target)
      .catch(() => showToast({ message: t('errors.actionFailed') }));
  };
}
