import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { PurchaseOutcome } from '../../store/premium/premiumThunks';

const TONE_BY_OUTCOME = {
  noSubscription: 'primary',
  cancelled: 'primary',
  pending: 'warning',
  unverified: 'warning',
  unreachable: 'negative',
  failed: 'negative',
  conflict: 'negative',
} as const;

interface OutcomeBannerProps {
  outcome: Exclude<PurchaseOutcome, 'active'>;
}

export function OutcomeBanner({ outcome }: OutcomeBannerProps): ReactNode {
  const { t } = useTranslation('premium');
  const tone = TONE_BY_OUTCOME[outcome];
  const message = t(`outcomes.${outcome}`);
  // A `negative` banner announces itself.
  useAnnouncement(tone === 'negative' ? null : message);
  return <Banner tone={tone} message={message} />;
}
