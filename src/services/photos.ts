import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Permission } from './permission';

/** JPEG files on the phone. Bytes are in base64, the form that native modules exchange. */
export interface PhotoStore {
  put(key: string, imageBase64: string): Promise<void>;
  /** Returns a URI that an `Image` can display, or null if `key` is not stored. */
  get(key: string): Promise<string | null>;
  /** Returns the bytes in base64, or null if `key` is not stored. */
  read(key: string): Promise<string | null>;
  /** Returns the stored keys, without that of any `put` that is called later. */
  listKeys(): Promise<string[]>;
  /** Does nothing if `key` is not stored. */
  remove(key: string): Promise<void>;
}

export interface CameraHandle {
  /** Returns the URI of a temporary, full-size photo. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isFlashOn: boolean;
  /** Called when the camera cannot start. */
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  permission: Permission;
  /** Holds the camera while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PhotoPicker {
  /** Returns the URI of the chosen file, or null if the user cancels. */
  pickPhoto(): Promise<string | null>;
}

export interface PhotoEncoder {
  /**
   * Returns the image at `uri` as an upright JPEG in base64, within
   * `MAX_PHOTO_SIDE`, and removes the temporary file at `uri`. Rejects with
   * `invalidImage` if it cannot be decoded.
   */
  encodePhoto(uri: string): Promise<string>;
}
