import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useSyncExternalStore,
} from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Camera, CameraPreviewProps } from '../../src/services/photos';
import { ServiceError } from '../../src/services/ServiceError';
import { createPermissionStandIn } from './permission';
import type { Settings } from './settings';

/** A camera that displays and captures `settings.cameraPhotoUri`. */
export function createCameraStandIn(settings: Settings): Camera {
  function Preview({
    ref,
    isFlashOn,
    onError,
    style,
  }: CameraPreviewProps): ReactElement {
    const uri = useSyncExternalStore(
      settings.subscribe,
      () => settings.get().cameraPhotoUri,
    );

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (uri === null) {
          throw new ServiceError('unknown', 'cameraPhotoUri is null');
        }
        return uri;
      },
    }));

    useEffect(() => {
      if (uri === null) {
        onError();
      }
    }, [onError, uri]);

    return (
      <View testID="camera-preview" style={[styles.preview, style]}>
        {uri !== null && (
          <Image
            source={{ uri }}
            resizeMode="contain"
            style={[styles.photo, !isFlashOn && styles.dimmed]}
          />
        )}
      </View>
    );
  }
  return {
    permission: createPermissionStandIn(settings, 'cameraPermission'),
    Preview,
  };
}

const styles = StyleSheet.create({
  // The colour at the edges of the sample receipts' photos.
  preview: { backgroundColor: '#271D16' },
  // Inside the capture screen's framing guide.
  photo: { position: 'absolute', top: '15%', width: '100%', height: '60%' },
  dimmed: { opacity: 0.9 },
});
