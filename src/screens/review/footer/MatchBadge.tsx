import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { getMismatch } from '../../../domain/draft/mismatchFixes';
import { formatMoney } from '../../../domain/money';
import type { DraftForm } from '../useDraftForm';

/** How the total compares with the printed total. Renders nothing without one. */
export function MatchBadge({ form }: { form: DraftForm }): ReactNode {
  const { t } = useTranslation('review');
  const mismatch = getMismatch(form.evaluated);
  if (mismatch === null) {
    return null;
  }
  if (mismatch === 0) {
    return <Badge tone="positive" icon={Check} label={t('footer.matches')} />;
  }
  return (
    <Badge
      tone="warning"
      icon={TriangleAlert}
      label={t(mismatch < 0 ? 'mismatch.lessShort' : 'mismatch.moreShort', {
        amount: formatMoney(Math.abs(mismatch), form.draft.currency),
      })}
    />
  );
}
