import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import LogIn from 'lucide-react-native/icons/log-in';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import {
  type StatusContent,
  StatusMessage,
} from '../../components/StatusMessage';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { StackNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import type { ScanFailure } from '../../store/scan/scanSlice';
import { retryScan } from '../../store/scan/scanThunks';
import { EnterManuallyButton } from '../shared/EnterManuallyButton';
import { useScanFlow } from '../shared/useScanFlow';

/** With large system text the message scrolls, so that the buttons stay on screen. */
const MAX_MESSAGE_HEIGHT_RATIO = 0.42;

const APPEARANCES: Record<ScanFailure, Pick<StatusContent, 'icon' | 'tone'>> = {
  offline: { icon: WifiOff, tone: 'warning' },
  timeout: { icon: TriangleAlert, tone: 'negative' },
  serverError: { icon: TriangleAlert, tone: 'negative' },
  rateLimit: { icon: Hourglass, tone: 'warning' },
  scanQuota: { icon: Sparkles, tone: 'warning' },
  unauthenticated: { icon: LogIn, tone: 'warning' },
  invalidImage: { icon: ImageOff, tone: 'negative' },
  storageError: { icon: HardDrive, tone: 'negative' },
};

export function ScanFailurePanel({
  failure,
}: {
  failure: ScanFailure;
}): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const { enterManually } = useScanFlow();
  const maxHeight = useWindowDimensions().height * MAX_MESSAGE_HEIGHT_RATIO;
  const title = t(`failures.${failure}.title`);
  useAnnouncement(title);

  function getMainAction(): ButtonProps {
    switch (failure) {
      case 'scanQuota':
        return {
          label: t('scanning.seePlans'),
          onPress: () => navigation.navigate('Premium', { reason: 'scans' }),
        };
      case 'unauthenticated':
        return {
          label: t('common:actions.signIn'),
          onPress: () => navigation.navigate('SignIn', { reason: 'scan' }),
        };
      case 'invalidImage':
        return {
          label: t('scanning.useAnotherPhoto'),
          icon: Camera,
          onPress: () => navigation.popTo('Capture'),
        };
      default:
        return {
          label: t('common:actions.tryAgain'),
          icon: RotateCw,
          onPress: () => dispatch(retryScan()),
        };
    }
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.message, { maxHeight }]}
      >
        <StatusMessage
          {...APPEARANCES[failure]}
          title={title}
          message={t(`failures.${failure}.message`)}
        />
      </ScrollView>
      <Button {...getMainAction()} />
      <EnterManuallyButton onPress={enterManually} />
    </>
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 0 } });
