import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { getErrorCode } from '../../services/ServiceError';

interface PhotoErrorBannerProps {
  error: Error | null;
  onClose(): void;
}

/** Explains why a chosen photo was not attached. Renders nothing without an `error`. */
export function PhotoErrorBanner({
  error,
  onClose,
}: PhotoErrorBannerProps): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const isInvalidImage = getErrorCode(error) === 'invalidImage';
  return (
    error && (
      <Banner
        tone="negative"
        message={t(isInvalidImage ? 'photo.invalid' : 'photo.failed')}
        action={{ label: t('common:actions.close'), onPress: onClose }}
      />
    )
  );
}
