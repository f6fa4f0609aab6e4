import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/lists/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import { TextButton } from '../../components/TextButton';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectBackupStatus,
  selectRestoreProgress,
} from '../../store/sync/syncSelectors';
import { syncNow } from '../../store/sync/syncThunks';
import { SPACING } from '../../theme/metrics';

/** The account's first download on this phone. Renders nothing once it has ended. */
export function RestoreProgressCard(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const dispatch = useAppDispatch();
  const progress = useAppSelector(selectRestoreProgress);
  const backupState = useAppSelector(state => selectBackupStatus(state).state);
  if (progress === null) {
    return null;
  }

  if (backupState === 'offline' || backupState === 'error') {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon={CloudOff} tone="warning" />}
          title={t('restoring.pausedTitle')}
          subtitle={t(`restoring.${backupState}`)}
          trailing={
            backupState === 'error' && (
              <TextButton
                label={t('common:actions.tryAgain')}
                onPress={() => dispatch(syncNow())}
              />
            )
          }
          style={styles.row}
        />
      </Card>
    );
  }

  const { billCount, fraction } = progress;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={CloudDownload} />}
        title={t('restoring.title')}
        subtitle={
          billCount === 0
            ? t('restoring.starting')
            : t('restoring.progress', { count: billCount })
        }
        trailing={<Spinner />}
        style={styles.row}
      />
      {billCount > 0 && fraction !== null && (
        <ProgressBar
          progress={fraction}
          label={t('restoring.title')}
          isStandalone
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
