import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { requestGoogleCredential } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  statusCodes: { PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE' },
}));

const config = { webClientId: 'web', iosClientId: 'ios' };

beforeEach(() => {
  jest.clearAllMocks();
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'token' },
  });
});

test('returns the ID token', async () => {
  expect(await requestGoogleCredential(config)).toEqual({
    provider: 'google',
    idToken: 'token',
  });
});

test('ends the Google session, so that the next sign-in offers every account', async () => {
  await requestGoogleCredential(config);

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

test.each([
  [{ type: 'cancelled', data: null }, 'cancelled'],
  [{ type: 'success', data: { idToken: null } }, 'denied'],
])('converts the response %j to %s', async (response, code) => {
  GoogleSignin.signIn.mockResolvedValue(response);

  await expect(requestGoogleCredential(config)).rejects.toMatchObject({ code });
});

test.each([
  ['7', 'unavailable'],
  ['-1009', 'unavailable'],
  ['PLAY_SERVICES_NOT_AVAILABLE', 'unavailable'],
  ['10', 'denied'],
])('converts the code %s to %s', async (nativeCode, code) => {
  GoogleSignin.signIn.mockRejectedValue({ code: nativeCode, message: 'Cause' });

  await expect(requestGoogleCredential(config)).rejects.toMatchObject({
    code,
    message: 'Cause',
  });
});
