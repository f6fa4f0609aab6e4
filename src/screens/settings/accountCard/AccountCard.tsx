import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/lists/ListRow';
import type { StackNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectPreferences } from '../../../store/preferences/preferenceSelectors';
import {
  selectBackupStatus,
  selectRestoreProgress,
} from '../../../store/sync/syncSelectors';
import { SPACING } from '../../../theme/metrics';
import { ProfileAvatar } from '../ProfileAvatar';
import { BackupAction } from './BackupAction';
import { BackupStatusLine } from './BackupStatusLine';

export function AccountCard(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation<StackNavigation>();
  const { displayName } = useAppSelector(selectPreferences);
  const status = useAppSelector(selectBackupStatus);
  // `RestoreProgressCard` has its own retry button.
  const hasRestoreFailed = useAppSelector(
    state => status.state === 'error' && selectRestoreProgress(state) !== null,
  );
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<ProfileAvatar size={52} />}
        title={displayName || t('account.unnamed')}
        titleVariant="heading"
        subtitle={<BackupStatusLine status={status} />}
        hasChevron
        onPress={() => navigation.navigate('Profile')}
        style={styles.row}
      />
      {!hasRestoreFailed && <BackupAction status={status} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  // High enough for the pending count, so that a sync does not move the rows below.
  row: {
    minHeight: 60,
    marginVertical: -SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
