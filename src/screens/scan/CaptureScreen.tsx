import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/layout/Screen';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { StackScreenProps } from '../../navigation/routes';
import type { CameraHandle } from '../../services/photos';
import { getErrorCode } from '../../services/ServiceError';
import { useServices } from '../../services/ServicesContext';
import {
  selectIsForeground,
  selectIsOnline,
} from '../../store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { scanPhoto } from '../../store/scan/scanThunks';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useScanFlow } from '../shared/useScanFlow';
import { CameraNotice } from './CameraNotice';
import { CaptureControls } from './CaptureControls';
import { CaptureHeader } from './CaptureHeader';
import { FramingGuide } from './FramingGuide';
import { useCameraAccess } from './useCameraAccess';

export function CaptureScreen({
  navigation,
}: StackScreenProps<'Capture'>): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const { camera, haptics, photoEncoder, photoPicker } = useServices();
  const dispatch = useAppDispatch();
  const { enterManually } = useScanFlow();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isOnline = useAppSelector(selectIsOnline);
  const access = useCameraAccess();
  const cameraRef = useRef<CameraHandle>(null);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const status = isOnline ? access.status : 'offline';
  const isCameraReady = status === 'granted';

  const submission = useAsyncAction(
    async (getPhotoUri: () => Promise<string | null>) => {
      const uri = await getPhotoUri();
      if (uri === null) {
        return;
      }
      // Encoding removes the temporary file, so it also runs after the user has left.
      const imageBase64 = await photoEncoder.encodePhoto(uri);
      if (navigation.isFocused()) {
        void dispatch(scanPhoto(imageBase64));
        navigation.navigate('Scanning');
      }
    },
  );

  async function takePhoto(): Promise<string | null> {
    haptics.trigger('impact');
    return cameraRef.current?.capturePhoto() ?? null;
  }

  const preview = isCameraReady && isFocused && isForeground && (
    <camera.Preview
      ref={cameraRef}
      isFlashOn={isFlashOn}
      onError={access.reportFailure}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <Screen backdrop={preview}>
      <CaptureHeader
        isCameraReady={isCameraReady}
        isFlashOn={isFlashOn}
        onToggleFlash={() => setIsFlashOn(!isFlashOn)}
        onClose={navigation.goBack}
      />
      <View style={styles.body}>
        {isCameraReady ? (
          <FramingGuide />
        ) : (
          <CameraNotice
            status={status}
            onRequestAccess={access.requestAccess}
          />
        )}
        {submission.error && (
          <View style={[styles.banner, isCameraReady && styles.overlay]}>
            <Banner
              tone="negative"
              message={t(
                getErrorCode(submission.error) === 'invalidImage'
                  ? 'capture.invalidImage'
                  : 'capture.failed',
              )}
              action={{
                label: t('common:actions.close'),
                onPress: submission.clearError,
              }}
            />
          </View>
        )}
      </View>
      <CaptureControls
        isCameraReady={isCameraReady}
        isBusy={submission.isPending}
        onTakePhoto={() => submission.run(takePhoto)}
        onChoosePhoto={() => submission.run(() => photoPicker.pickPhoto())}
        onEnterManually={enterManually}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, pointerEvents: 'box-none' },
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.md },
  // Covers the hint, so that the framing guide keeps its size.
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
