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
          <View style={[StyleSheet.absoluteFill, !isFlashOn && styles.dimmed]}>
            <Image
              source={{ uri }}
              blurRadius={24}
              style={[StyleSheet.absoluteFill, styles.backdrop]}
            />
            <Image
              source={{ uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          </View>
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
  preview: { backgroundColor: '#000000', overflow: 'hidden' },
  backdrop: { opacity: 0.3 },
  dimmed: { opacity: 0.9 },
});
