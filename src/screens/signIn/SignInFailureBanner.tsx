import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { getErrorCode } from '../../services/ServiceError';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';

interface SignInFailureBannerProps {
  error: Error | null;
}

export function SignInFailureBanner({
  error,
}: SignInFailureBannerProps): ReactNode {
  const { t } = useTranslation('signIn');
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) {
    return (
      <Banner tone="warning" icon={WifiOff} message={t('failures.offline')} />
    );
  }
  if (error === null) {
    return null;
  }
  switch (getErrorCode(error)) {
    case 'cancelled':
      return <Banner message={t('failures.cancelled')} />;
    case 'denied':
      return <Banner tone="negative" message={t('failures.refused')} />;
    case 'timeout':
    case 'unavailable':
      return <Banner tone="negative" message={t('failures.unreachable')} />;
    case 'rateLimit':
      return <Banner tone="negative" message={t('failures.rateLimit')} />;
    default:
      return <Banner tone="negative" message={t('failures.unknown')} />;
  }
}
