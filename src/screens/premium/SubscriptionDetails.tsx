import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button, type ButtonProps } from '../../components/Button';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Logo } from '../../components/Logo';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatDate } from '../../domain/dateFormat';
import { toLocalDate } from '../../domain/dates';
import { useLanguage } from '../../i18n/useLanguage';
import type { PremiumReason } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';
import { useOpenLink } from '../shared/useOpenLink';
import { useScanFlow } from '../shared/useScanFlow';
import { BenefitList } from './BenefitList';
import { LegalNotice } from './LegalNotice';
import { PremiumHeadline } from './PremiumHeadline';

interface SubscriptionDetailsProps {
  reason: PremiumReason | undefined;
  /** True if Premium began while the screen was open. */
  isNew: boolean;
  onClose(): void;
}

export function SubscriptionDetails({
  reason,
  isNew,
  onClose,
}: SubscriptionDetailsProps): ReactNode {
  const { t } = useTranslation(['premium', 'common']);
  const language = useLanguage();
  const { haptics } = useServices();
  const openLink = useOpenLink();
  const { continueScan } = useScanFlow();
  const { plan, expiresAt } =
    useAppSelector(state => state.accountValues.entitlement) ?? {};
  const title = t(isNew ? 'subscriber.successTitle' : 'subscriber.title');

  useAnnouncement(isNew ? title : null);
  useEffect(() => {
    if (isNew) {
      haptics.trigger('success');
    }
  }, [haptics, isNew]);

  function getMainAction(): ButtonProps {
    if (reason === 'scans') {
      return { label: t('subscriber.continueScan'), onPress: continueScan };
    }
    if (isNew) {
      return { label: t('common:actions.done'), onPress: onClose };
    }
    return {
      label: t('subscriber.manage'),
      icon: ExternalLink,
      variant: 'tonal',
      onPress: () => openLink('subscriptions'),
    };
  }

  return (
    <Screen footer={<Button {...getMainAction()} />}>
      <Header onClose={onClose} />
      <ScreenScroll>
        <PremiumHeadline title={title} message={t('subscriber.message')}>
          <Logo size={48} color="onSummaryCard" style={styles.logo} />
        </PremiumHeadline>
        {plan && typeof expiresAt === 'number' && (
          <ListCard>
            <ListRow
              title={t(`plans.${plan}.current`)}
              subtitle={t('subscriber.periodEnd', {
                date: formatDate(toLocalDate(expiresAt), language),
              })}
              trailing={
                <Badge tone="positive" label={t('subscriber.active')} />
              }
            />
          </ListCard>
        )}
        <BenefitList />
        <LegalNotice />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { marginBottom: SPACING.sm } });
