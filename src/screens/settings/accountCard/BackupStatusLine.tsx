import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectNow } from '../../../store/device/deviceSlice';
import { useAppSelector } from '../../../store/hooks';
import type { BackupStatus } from '../../../store/sync/syncSelectors';
import { formatBackupTime } from './formatBackupTime';

const APPEARANCE_BY_STATE = {
  signedOut: { icon: Smartphone, color: 'onSurfaceVariant' },
  sessionExpired: { icon: CloudOff, color: 'warning' },
  deletionPending: { icon: CloudOff, color: 'warning' },
  offline: { icon: CloudOff, color: 'onSurfaceVariant' },
  restoring: { icon: CloudDownload, color: 'primary' },
  syncing: { icon: CloudUpload, color: 'primary' },
  error: { icon: CloudAlert, color: 'negative' },
  synced: { icon: CloudCheck, color: 'onSurfaceVariant' },
} as const;

export function BackupStatusLine({
  status,
}: {
  status: BackupStatus;
}): ReactNode {
  const { state, pendingCount, lastSyncedAt } = status;
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const now = useAppSelector(selectNow);
  const { icon, color } = APPEARANCE_BY_STATE[state];
  const timeLabel =
    lastSyncedAt === null
      ? null
      : formatBackupTime(lastSyncedAt, { now, language, t });
  const stateLabel =
    state === 'synced'
      ? (timeLabel ?? t('backup.syncing'))
      : t(`backup.${state}`);

  function getDetail(): string | null {
    if (state === 'signedOut' || state === 'restoring') {
      return null;
    }
    if (pendingCount > 0) {
      return t('backup.pending', { count: pendingCount });
    }
    return state === 'offline' ? timeLabel : null;
  }

  const detail = getDetail();
  return (
    <Row align="flex-start" style={styles.line}>
      <Icon icon={icon} size={17} color={color} />
      <Row canWrap style={styles.labels}>
        <Text
          variant={detail === null ? 'caption' : 'captionStrong'}
          color={color}
        >
          {stateLabel}
        </Text>
        {detail !== null && (
          <Text variant="caption" color="onSurfaceVariant">
            {detail}
          </Text>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: 6 },
  labels: { flex: 1 },
});
