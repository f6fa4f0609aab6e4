import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import type { AsyncAction } from '../../../components/useAsyncAction';
import { normalizeSearchText } from '../../../domain/textSearch';
import type { StackNavigation } from '../../../navigation/routes';
import { selectPendingDeletion } from '../../../store/account/deleteAccount';
import { selectIsOnline } from '../../../store/device/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectIsSessionExpired } from '../../../store/session/sessionSlice';
import { DeletionFailureBanner } from './DeletionFailureBanner';

interface DeletionFooterProps {
  deletion: AsyncAction<[]>;
  confirmationText: string;
  onChangeText(text: string): void;
}

/** The typed confirmation and the delete button, or what must happen before them. */
export function DeletionFooter({
  deletion,
  confirmationText,
  onChangeText,
}: DeletionFooterProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation<StackNavigation>();
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const pendingDeletion = useAppSelector(selectPendingDeletion);

  // Once the cloud data is deleted, the remaining steps need no session.
  if (isSessionExpired && !pendingDeletion?.isCloudDataDeleted) {
    return (
      <>
        <Banner tone="warning" message={t('delete.sessionExpired')} />
        <Button
          label={t('common:actions.signIn')}
          onPress={() => {
            // The user can return with another account, which needs its own confirmation.
            onChangeText('');
            navigation.navigate('SignIn', { reason: 'backup' });
          }}
        />
      </>
    );
  }

  const word = t('delete.confirmationWord');
  const isConfirmed =
    normalizeSearchText(confirmationText) === normalizeSearchText(word);
  return (
    <>
      {isOnline && deletion.error && (
        <DeletionFailureBanner error={deletion.error} />
      )}
      {isOnline ? (
        <TextField
          label={t('delete.confirmationLabel', { word })}
          value={confirmationText}
          // Caps lock would select the shifted letters of a Thai keyboard.
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={onChangeText}
        />
      ) : (
        <Banner tone="warning" icon={WifiOff} message={t('delete.offline')} />
      )}
      <Button
        label={t(pendingDeletion ? 'delete.finish' : 'delete.confirm')}
        variant="destructive"
        isDisabled={!isOnline || !isConfirmed}
        onPress={deletion.run}
      />
    </>
  );
}
