import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../photos';
import { ServiceError } from '../ServiceError';

/** The system picker needs no permission, and returns a temporary copy of the photo. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      // Converts HEIC to JPEG on both platforms.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return null;
    }
    const uri = response.assets?.[0]?.uri;
    if (uri === undefined) {
      throw new ServiceError(
        'invalidImage',
        response.errorMessage ?? 'launchImageLibrary returned no asset',
      );
    }
    return uri;
  },
};
