import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import type { StackNavigation } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import type { BackupStatus } from '../../../store/sync/syncSelectors';
import { syncNow } from '../../../store/sync/syncThunks';

/** The next step of a backup state. Renders nothing for a state that needs none. */
export function BackupAction({ status }: { status: BackupStatus }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();

  function openSignIn(): void {
    navigation.navigate('SignIn', { reason: 'backup' });
  }

  switch (status.state) {
    case 'signedOut':
      return (
        <Button label={t('account.signIn')} size="small" onPress={openSignIn} />
      );
    case 'sessionExpired':
      return (
        <Banner
          tone="warning"
          message={t('backup.problems.sessionExpired')}
          action={{ label: t('common:actions.signIn'), onPress: openSignIn }}
        />
      );
    case 'deletionPending':
      return (
        <Banner
          tone="warning"
          message={t('backup.problems.deletionPending')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      );
    // A retry keeps `errorCode`, so the banner stays and the rows below it do not move.
    case 'syncing':
    case 'error':
      return (
        status.errorCode !== null && (
          <Banner
            tone="negative"
            message={t(
              status.errorCode === 'photoQuota'
                ? 'backup.problems.photoQuota'
                : 'backup.problems.error',
            )}
            action={{
              label: t('backup.retry'),
              onPress: () => dispatch(syncNow()),
            }}
          />
        )
      );
    default:
      return null;
  }
}
