/** What `renderApp` and `createTestStore` share. */
import path from 'node:path';
import type { DeviceSetup } from '../../dev/deviceSetup';
import {
  createStandIns,
  type RuntimeServices,
  type ServiceOverrides,
  type StandIns,
} from '../../dev/standIns/createStandIns';
import {
  createSettings,
  type Settings,
  type StandInSettings,
} from '../../dev/standIns/settings';
import { createUniqueLogin } from '../../dev/standIns/testLogins';
import { MAX_PHOTO_SIDE, PHOTO_JPEG_QUALITY } from '../../src/domain/limits';
import { ServiceError } from '../../src/services/ServiceError';

/** Local noon on the date of the record factories. */
export const TEST_NOW = new Date(2027, 0, 8, 12).getTime();

export const SAMPLE_RECEIPT_PATHS = {
  en: path.join(__dirname, '../../dev/receipts/english.jpg'),
  th: path.join(__dirname, '../../dev/receipts/thai.jpg'),
};

export interface TestDeviceOptions extends DeviceSetup {
  settings?: Partial<StandInSettings>;
  /** Replaces whole services, such as an existing `storage`, or single methods. */
  services?: ServiceOverrides;
}

/** In tests, the URI of a photo is a file path. */
async function encodePhoto(filePath: string): Promise<string> {
  // Loaded here, because most tests encode no photo.
  const sharp = require('sharp');
  try {
    const jpeg = await sharp(filePath)
      .autoOrient()
      .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
      .toBuffer();
    return jpeg.toString('base64');
  } catch (error) {
    throw new ServiceError(
      'invalidImage',
      `Cannot decode ${filePath}: ${error}`,
    );
  }
}

export function createTestDevice(
  options: TestDeviceOptions,
  createRuntimeServices: (
    settings: Settings,
  ) => Omit<RuntimeServices, 'photoEncoder'>,
): StandIns {
  const settings = createSettings({
    cameraPhotoUri: SAMPLE_RECEIPT_PATHS.en,
    login: createUniqueLogin(),
    now: TEST_NOW,
    ...options.settings,
  });
  return createStandIns(
    settings,
    { ...createRuntimeServices(settings), photoEncoder: { encodePhoto } },
    options.services,
  );
}
