import { type ReactNode, useState } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { PremiumOffer } from './PremiumOffer';
import { SubscriptionDetails } from './SubscriptionDetails';

export function PremiumScreen({
  navigation,
  route,
}: StackScreenProps<'Premium'>): ReactNode {
  const reason = route.params?.reason;
  const isPremium = useAppSelector(selectIsPremium);
  const [wasPremium] = useState(isPremium);
  return isPremium ? (
    <SubscriptionDetails
      reason={reason}
      isNew={!wasPremium}
      onClose={navigation.goBack}
    />
  ) : (
    <PremiumOffer reason={reason} onClose={navigation.goBack} />
  );
}
