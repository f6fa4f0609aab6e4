import { readAppStoreKey, readPlayKey } from './secrets';

function setSecrets(secrets) {
  jest.replaceProperty(process, 'env', secrets);
}

afterEach(() => jest.restoreAllMocks());

test('reads a key without the newline that ends a file', () => {
  setSecrets({
    APP_STORE_ISSUER_ID: 'issuer\n',
    APP_STORE_KEY_ID: 'id\n',
    APP_STORE_PRIVATE_KEY: 'key\n',
  });

  expect(readAppStoreKey()).toEqual({
    issuerId: 'issuer',
    keyId: 'id',
    privateKey: 'key',
  });
});

test('names a secret that is empty', () => {
  setSecrets({ APP_STORE_ISSUER_ID: 'issuer', APP_STORE_KEY_ID: '' });

  expect(readAppStoreKey).toThrow('The secret APP_STORE_KEY_ID is missing');
});

test("reads a service account's key file", () => {
  setSecrets({
    PLAY_SERVICE_ACCOUNT_KEY:
      '{"client_email":"play@example.com","private_key":"key"}',
  });

  expect(readPlayKey()).toEqual({ email: 'play@example.com', key: 'key' });
});

test('reports a malformed key file without its content', () => {
  setSecrets({ PLAY_SERVICE_ACCOUNT_KEY: 'private text' });

  expect(readPlayKey).toThrow(
    new Error(
      "The secret PLAY_SERVICE_ACCOUNT_KEY must be a service account's JSON key file",
    ),
  );
});
