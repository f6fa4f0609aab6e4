import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { StatusMessage } from '../../components/StatusMessage';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../theme/metrics';
import { useOpenLink } from '../shared/useOpenLink';
import type { CameraStatus } from './useCameraAccess';

interface CameraNoticeProps {
  status: Exclude<CameraStatus, 'granted'> | 'offline';
  onRequestAccess(): void;
}

/** Takes the place of the preview, and says why it is off. */
export function CameraNotice({
  status,
  onRequestAccess,
}: CameraNoticeProps): ReactNode {
  const { t } = useTranslation('scan');
  const openLink = useOpenLink();

  function openSettings(): void {
    openLink('systemSettings');
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'offline' && (
        <StatusMessage
          icon={WifiOff}
          tone="warning"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
      {status !== 'offline' && status !== 'checking' && (
        <StatusMessage
          icon={status === 'requestable' ? Camera : CameraOff}
          tone={status === 'requestable' ? 'primary' : 'warning'}
          title={t(`camera.${status}.title`)}
          message={t(`camera.${status}.message`)}
        >
          {status !== 'unavailable' && (
            <Button
              label={t(`camera.${status}.action`)}
              onPress={status === 'blocked' ? openSettings : onRequestAccess}
            />
          )}
          {status === 'denied' && (
            <TextButton
              label={t('camera.blocked.action')}
              onPress={openSettings}
            />
          )}
        </StatusMessage>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
});
