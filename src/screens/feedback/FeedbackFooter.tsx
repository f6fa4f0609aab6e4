import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { AsyncAction } from '../../components/useAsyncAction';
import type { StackNavigation } from '../../navigation/routes';
import { getErrorCode } from '../../services/ServiceError';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/session/sessionSlice';

export function FeedbackFooter({
  submission,
}: {
  submission: AsyncAction<[]>;
}): ReactNode {
  const { t } = useTranslation('feedback');
  const navigation = useNavigation<StackNavigation>();
  const isOnline = useAppSelector(selectIsOnline);
  const isSignedIn = useAppSelector(selectIsSignedIn);

  if (isOnline && !isSignedIn) {
    return (
      <>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('signedOut')}
        </Text>
        <Button
          label={t('signIn')}
          onPress={() => {
            Keyboard.dismiss();
            navigation.navigate('SignIn', { reason: 'feedback' });
          }}
        />
      </>
    );
  }

  const code = getErrorCode(submission.error);
  const failure =
    code === 'photoQuota' || code === 'invalidImage' ? code : 'unknown';
  return (
    <>
      {!isOnline && (
        <Banner tone="warning" icon={WifiOff} message={t('offline')} />
      )}
      {isOnline && submission.error && (
        <Banner tone="negative" message={t(`failures.${failure}`)} />
      )}
      <Button
        label={t('send')}
        icon={Send}
        isDisabled={!isOnline}
        isLoading={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
}
