import ImageEditor from '@react-native-community/image-editor';
import { Image, type ImageSize } from 'react-native';
import { MAX_PHOTO_SIDE, PHOTO_JPEG_QUALITY } from '../../domain/limits';
import type { PhotoEncoder } from '../photos';
import { convertNativeError } from './nativeError';
import { removeFile } from './removeFile';

/** Captures the path of a file in the cache or temporary directory of either platform. */
const TEMPORARY_FILE_URI = /^file:\/\/(.*\/(?:cache|Caches|tmp)\/.+)$/;

interface CropGeometry {
  offset: { x: number; y: number };
  size: ImageSize;
  displaySize: ImageSize;
}

function getCropGeometry({ width, height }: ImageSize): CropGeometry {
  const reduction = Math.max(1, Math.max(width, height) / MAX_PHOTO_SIDE);
  // From a reduction of 2, Android subsamples the image and rounds its size down,
  // but image-editor rounds the crop up and fails if that passes the edge.
  // An inset of one output pixel keeps the crop inside.
  const inset = reduction >= 2 ? Math.floor(reduction) : 0;
  return {
    offset: { x: inset, y: inset },
    size: { width: width - 2 * inset, height: height - 2 * inset },
    displaySize: {
      width: Math.max(1, Math.round(width / reduction)),
      height: Math.max(1, Math.round(height / reduction)),
    },
  };
}

/**
 * `Image.getSize` and `cropImage` both work in displayed coordinates. iOS
 * rotates the pixels; Android copies the EXIF orientation to the result.
 * A temporary source file is removed, so its URI can be encoded only once.
 */
export const photoEncoder: PhotoEncoder = {
  async encodePhoto(uri) {
    const sourcePath = TEMPORARY_FILE_URI.exec(uri)?.[1];
    const temporaryPaths = sourcePath ? [decodeURIComponent(sourcePath)] : [];
    try {
      const result = await ImageEditor.cropImage(uri, {
        ...getCropGeometry(await Image.getSize(uri)),
        format: 'jpeg',
        quality: PHOTO_JPEG_QUALITY,
        includeBase64: true,
      });
      temporaryPaths.push(result.path);
      return result.base64;
    } catch (error) {
      throw convertNativeError(error, 'invalidImage');
    } finally {
      await Promise.all(temporaryPaths.map(removeFile));
    }
  },
};
