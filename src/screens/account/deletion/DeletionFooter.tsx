import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { selectPendingDeletion } from '../../../store/account/deleteAccount';
import { selectIsOnline } from '../../../store/device/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectIsSessionExpired } from '../../../store/session/sessionSlice';
import { DeletionFailureBanner } from './DeletionFailureBanner';

interface DeletionFooterProps {
  error: Error | null;
  onDelete(): void;
  onSignIn(): void;
}

/** The delete button, or the sign-in that must precede it. */
export function DeletionFooter({
  error,
  onDelete,
  onSignIn,
}: DeletionFooterProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const pendingDeletion = useAppSelector(selectPendingDeletion);

  // Once the cloud data is deleted, the remaining steps need no session.
  if (isSessionExpired && !pendingDeletion?.isCloudDataDeleted) {
    return (
      <>
        <Banner tone="warning" message={t('delete.sessionExpired')} />
        <Button label={t('common:actions.signIn')} onPress={onSignIn} />
      </>
    );
  }

  return (
    <>
      {isOnline && error && <DeletionFailureBanner error={error} />}
      {!isOnline && (
        <Banner tone="warning" icon={WifiOff} message={t('delete.offline')} />
      )}
      <Button
        label={t(pendingDeletion ? 'delete.finish' : 'delete.confirm')}
        variant="destructive"
        isDisabled={!isOnline}
        onPress={onDelete}
      />
    </>
  );
}
