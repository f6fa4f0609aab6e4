import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useAsyncAction } from '../../../components/useAsyncAction';
import type { Bill } from '../../../domain/records/bill';
import { useLanguage } from '../../../i18n/useLanguage';
import { useServices } from '../../../services/ServicesContext';
import { useItemNameFormatter } from '../../shared/useItemNameFormatter';
import { usePersonResolver } from '../../shared/usePersonResolver';
import { formatBillSummary } from './formatBillSummary';

export function ShareSummaryButton({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation('bills');
  const language = useLanguage();
  const formatItemName = useItemNameFormatter();
  const resolvePerson = usePersonResolver();
  const { sharing } = useServices();
  const share = useAsyncAction(() =>
    sharing.shareText(
      formatBillSummary(bill, { t, language, formatItemName, resolvePerson }),
    ),
  );
  return (
    <>
      {share.error && (
        <Banner tone="negative" message={t('detail.shareFailed')} />
      )}
      <Button label={t('detail.share')} icon={Share} onPress={share.run} />
    </>
  );
}
