import { v4 as createId } from 'uuid';
import type { AppThunk } from '../thunk';

export interface Screenshot {
  /** The same for every attempt, so that a retry stores no second copy. */
  key: string;
  imageBase64: string;
}

/** Opens the photo picker. Resolves to null if the user cancels. */
export function pickScreenshot(): AppThunk<Promise<Screenshot | null>> {
  return async (_dispatch, _getState, { photoEncoder, photoPicker }) => {
    const uri = await photoPicker.pickPhoto();
    return uri === null
      ? null
      : { key: createId(), imageBase64: await photoEncoder.encodePhoto(uri) };
  };
}

export function sendFeedback(
  text: string,
  screenshot: Screenshot | null,
): AppThunk<Promise<void>> {
  return async (_, getState, { database, functions }) => {
    const { ownerId } = getState().session;
    if (screenshot !== null) {
      await functions.uploadPhoto({ ownerId, ...screenshot });
    }
    await database.createFeedback({
      // Feedback is create-only: after a lost response, the rules would deny the same id.
      id: createId(),
      userId: ownerId,
      text: text.trim(),
      photoKey: screenshot?.key ?? null,
    });
  };
}
