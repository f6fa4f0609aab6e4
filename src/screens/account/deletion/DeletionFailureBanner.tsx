import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import {
  getErrorCode,
  type ServiceErrorCode,
} from '../../../services/ServiceError';

type Failure = 'cancelled' | 'denied' | 'unreachable' | 'rateLimit';

const FAILURE_BY_CODE: Partial<Record<ServiceErrorCode, Failure>> = {
  cancelled: 'cancelled',
  unauthenticated: 'cancelled',
  denied: 'denied',
  unavailable: 'unreachable',
  timeout: 'unreachable',
  rateLimit: 'rateLimit',
};

export function DeletionFailureBanner({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation('account');
  const failure = FAILURE_BY_CODE[getErrorCode(error)] ?? 'unknown';
  return <Banner tone="negative" message={t(`delete.failures.${failure}`)} />;
}
