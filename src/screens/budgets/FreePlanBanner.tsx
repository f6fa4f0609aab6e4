import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FREE_BUDGET_COUNT } from '../../domain/limits';
import { selectBudgetCapacity } from '../../store/budgets/budgetSelectors';
import { useAppSelector } from '../../store/hooks';

interface FreePlanBannerProps {
  month: string;
  onPress(): void;
}

/** Counts a month's free budgets. Renders nothing with Premium, or before the first budget. */
export function FreePlanBanner({
  month,
  onPress,
}: FreePlanBannerProps): ReactNode {
  const { t } = useTranslation('budgets');
  const capacity = useAppSelector(state => selectBudgetCapacity(state, month));
  return (
    capacity < FREE_BUDGET_COUNT && (
      <Banner
        icon={Sparkles}
        title={t('freePlan.title', {
          usedCount: FREE_BUDGET_COUNT - capacity,
          maximum: FREE_BUDGET_COUNT,
        })}
        message={t('freePlan.message')}
        onPress={onPress}
      />
    )
  );
}
