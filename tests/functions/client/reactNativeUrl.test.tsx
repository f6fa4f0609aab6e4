/** A phone has React Native's `URL`, which differs from Node's. The .tsx extension selects its Jest preset. */
import { inMemoryPersistence } from 'firebase/auth';
// eslint-disable-next-line @react-native/no-deep-imports -- This class has no top-level export.
import { URL as ReactNativeUrl } from 'react-native/Libraries/Blob/URL';
import { createEmulatorServices } from '../../../dev/emulatorServices';
import { createFirebaseClients } from '../../../src/services/firebase/clients';
import { createFirebaseServices } from '../../../src/services/firebase/createFirebaseServices';

afterEach(() => jest.restoreAllMocks());

function createReleaseServices() {
  return createFirebaseServices(
    createFirebaseClients({
      options: { projectId: 'demo-release', apiKey: 'key' },
      persistence: inMemoryPersistence,
    }),
  );
}

test.each([
  [
    'release',
    createReleaseServices,
    'https://asia-southeast1-demo-release.cloudfunctions.net/deletePhoto',
  ],
  [
    'debug',
    createEmulatorServices,
    'http://127.0.0.1:5001/demo-salueng/asia-southeast1/deletePhoto',
  ],
])(
  'a %s build calls a function in its region',
  async (_build, createServices, expected) => {
    jest
      .spyOn(globalThis, 'URL')
      .mockImplementation(url => new ReactNativeUrl(url));
    const fetchMock = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(new Response('{"result":null}'));

    await createServices().functions.deletePhoto({
      ownerId: 'user',
      key: 'photo',
    });

    expect(fetchMock).toHaveBeenCalledWith(expected, expect.anything());
  },
);
