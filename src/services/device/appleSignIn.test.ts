import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { requestAppleCredential } from './appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
    Error: { CANCELED: '1001' },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
  },
}));

const config = {
  servicesId: 'app.salueng.signin',
  redirectUrl: 'https://example.com/apple',
};

const expectedCredential = {
  provider: 'apple',
  idToken: 'token',
  rawNonce: 'nonce',
  authorizationCode: 'code',
  displayName: 'มะลิ ใจดี',
};

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('returns the credential', async () => {
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      nonce: 'nonce',
      authorizationCode: 'code',
      fullName: { givenName: 'มะลิ', familyName: 'ใจดี' },
    });

    expect(await requestAppleCredential(config)).toEqual(expectedCredential);
  });

  test('omits the name of a returning user', async () => {
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      fullName: { givenName: null, familyName: null },
    });

    expect(await requestAppleCredential(config)).toEqual({
      provider: 'apple',
      idToken: 'token',
    });
  });

  test.each([
    ['1001', 'cancelled'],
    ['1004', 'denied'],
  ])('converts the code %s to %s', async (nativeCode, code) => {
    appleAuth.performRequest.mockRejectedValue({
      code: nativeCode,
      message: '',
    });

    await expect(requestAppleCredential(config)).rejects.toMatchObject({
      code,
    });
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('returns the credential for the Services ID', async () => {
    appleAuthAndroid.signIn.mockResolvedValue({
      id_token: 'token',
      nonce: 'nonce',
      code: 'code',
      user: { name: { firstName: 'มะลิ', lastName: 'ใจดี' } },
    });

    expect(await requestAppleCredential(config)).toEqual(expectedCredential);
    expect(appleAuthAndroid.configure).toHaveBeenCalledWith({
      clientId: config.servicesId,
      redirectUri: config.redirectUrl,
    });
  });

  test('rejects a response with an empty token', async () => {
    appleAuthAndroid.signIn.mockResolvedValue({ id_token: '', code: 'code' });

    await expect(requestAppleCredential(config)).rejects.toMatchObject({
      code: 'denied',
    });
  });

  test.each([
    ['E_SIGNIN_CANCELLED_ERROR', 'cancelled'],
    ['state does not match', 'denied'],
  ])('converts the message "%s" to %s', async (message, code) => {
    appleAuthAndroid.signIn.mockRejectedValue(new Error(message));

    await expect(requestAppleCredential(config)).rejects.toMatchObject({
      code,
    });
  });
});
