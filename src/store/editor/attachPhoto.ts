import { setPhoto } from '../../domain/draft/setPhoto';
import { storePhoto } from '../photos/photoThunks';
import type { AppThunk } from '../thunk';
import { selectIsDraftActive } from './editorSelectors';
import { updateDraft } from './editorThunks';

/** Opens the photo picker, and gives the draft `draftId` the chosen photo in place of any other. */
export function attachPhoto(draftId: string): AppThunk<Promise<void>> {
  return async (
    dispatch,
    getState,
    { photoEncoder, photoPicker, photoStore },
  ) => {
    const uri = await photoPicker.pickPhoto();
    if (uri === null) {
      return;
    }
    const photoKey = await dispatch(
      storePhoto(await photoEncoder.encodePhoto(uri)),
    );
    if (selectIsDraftActive(getState(), draftId)) {
      dispatch(updateDraft(draft => setPhoto(draft, photoKey)));
    } else {
      await photoStore.remove(photoKey);
    }
  };
}
