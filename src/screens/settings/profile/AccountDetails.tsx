import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListCard } from '../../../components/lists/ListCard';
import { StatusMessage } from '../../../components/StatusMessage';
import type { StackNavigation } from '../../../navigation/routes';
import type { IdentityProvider } from '../../../services/auth';
import { useAppSelector } from '../../../store/hooks';
import { selectIsPremium } from '../../../store/premium/premiumSelectors';
import { selectUser } from '../../../store/session/sessionSlice';
import { SettingsRow } from '../rows/SettingsRow';

const PROVIDER_NAMES: Record<IdentityProvider, string> = {
  apple: 'Apple',
  google: 'Google',
};

export function AccountDetails(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation<StackNavigation>();
  const user = useAppSelector(selectUser);
  const isPremium = useAppSelector(selectIsPremium);

  if (user === null) {
    return (
      <Card>
        <StatusMessage
          icon={CloudOff}
          title={t('profile.signedOutTitle')}
          message={t('profile.signedOutMessage')}
        >
          <Button
            label={t('common:actions.signIn')}
            onPress={() => navigation.navigate('SignIn', { reason: 'backup' })}
          />
        </StatusMessage>
      </Card>
    );
  }
  return (
    <ListCard>
      {user.email !== null && (
        <SettingsRow
          icon={Mail}
          title={t('profile.email')}
          subtitle={user.email}
        />
      )}
      <SettingsRow
        icon={KeyRound}
        title={t('profile.provider')}
        trailing={PROVIDER_NAMES[user.provider]}
      />
      <SettingsRow
        icon={Sparkles}
        title={t('profile.plan')}
        trailing={t(isPremium ? 'profile.premiumPlan' : 'profile.freePlan')}
        onPress={() => navigation.navigate('Premium')}
      />
    </ListCard>
  );
}
