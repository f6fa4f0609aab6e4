import { setPhoto } from '../../domain/draft/setPhoto';
import { storePhoto } from '../photos/photoThunks';
import type { AppThunk } from '../thunk';
import { selectIsDraftActive } from './editorSelectors';
import { updateDraft } from './editorThunks';

/**
 * Opens the photo picker, and gives the draft `draftId` the chosen photo in place
 * of any other. Resolves to false if the user cancels or the draft is closed.
 */
export function attachPhoto(draftId: string): AppThunk<Promise<boolean>> {
  return async (
    dispatch,
    getState,
    { photoEncoder, photoPicker, photoStore },
  ) => {
    const uri = await photoPicker.pickPhoto();
    if (uri === null) {
      return false;
    }
    const photoKey = await dispatch(
      storePhoto(await photoEncoder.encodePhoto(uri)),
    );
    if (!selectIsDraftActive(getState(), draftId)) {
      await photoStore.remove(photoKey);
      return false;
    }
    dispatch(updateDraft(draft => setPhoto(draft, photoKey)));
    return true;
  };
}
