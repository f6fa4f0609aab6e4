import { getErrorCode } from '../../../src/services/ServiceError';
import { storePhoto } from '../../../src/store/photos/photoThunks';
import { createNoiseImage, toBase64 } from '../../functions/support/images';
import { saveTestBill } from './phone';

export async function saveBillWithPhoto(phone) {
  const imageBase64 = await toBase64(createNoiseImage());
  const photoKey = await phone.store.dispatch(storePhoto(imageBase64));
  return saveTestBill(phone, { photoKey });
}

export async function hasLocalPhoto({ services }, key) {
  return (await services.photoStore.get(key)) !== null;
}

export async function hasCloudPhoto({ services, store }, key) {
  const { ownerId } = store.getState().session;
  try {
    await services.functions.downloadPhoto({ ownerId, key });
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'notFound') {
      return false;
    }
    throw error;
  }
}
