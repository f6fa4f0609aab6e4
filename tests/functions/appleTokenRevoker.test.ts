import { verify } from 'jsonwebtoken';
import { revokeAppleToken } from '../../functions/src/account/appleTokenRevoker';
import { createKeyPair } from './support/certificateChain';
import { startLoopbackServer } from './support/loopbackServer';

jest.mock('firebase-functions/logger');

const { privateKey, publicKey } = createKeyPair();
const SETTINGS = {
  key: { teamId: 'TEAM', keyId: 'KEY', privateKey },
  bundleId: 'app.salueng',
  servicesId: 'app.salueng.signin',
  redirectUrl: 'https://example.com/apple',
};
const CLIENT_BY_CODE = {
  iosCode: { id: SETTINGS.bundleId },
  androidCode: { id: SETTINGS.servicesId, redirectUrl: SETTINGS.redirectUrl },
};

/** Starts a loopback Apple ID server. `responseByPath` replaces its normal responses. */
async function startAppleServer(responseByPath = {}) {
  const revocations = [];
  const origin = await startLoopbackServer(({ url, body }) => {
    const form = Object.fromEntries(new URLSearchParams(body));
    if (url in responseByPath) {
      return responseByPath[url];
    }
    if (url === '/auth/revoke') {
      revocations.push(form);
      return [200];
    }
    const client = CLIENT_BY_CODE[form.code];
    return client?.id === form.client_id &&
      client.redirectUrl === form.redirect_uri
      ? [200, { refresh_token: `token-${form.code}` }]
      : [400, { error: 'invalid_grant' }];
  });
  return { revocations, settings: { ...SETTINGS, origin } };
}

test.each(Object.entries(CLIENT_BY_CODE))(
  'revokes the refresh token of %s',
  async (code, client) => {
    const { settings, revocations } = await startAppleServer();

    await revokeAppleToken(settings, code);

    expect(revocations).toMatchObject([
      {
        client_id: client.id,
        token: `token-${code}`,
        token_type_hint: 'refresh_token',
      },
    ]);
  },
);

test("signs the client secret with the team's key", async () => {
  const { settings, revocations } = await startAppleServer();

  await revokeAppleToken(settings, 'iosCode');

  expect(
    verify(revocations[0].client_secret, publicKey, { complete: true }),
  ).toMatchObject({
    header: { alg: 'ES256', kid: 'KEY' },
    payload: {
      iss: 'TEAM',
      sub: 'app.salueng',
      aud: 'https://appleid.apple.com',
      exp: expect.any(Number),
    },
  });
});

test('succeeds without a revocation for a code that is already used', async () => {
  const { settings, revocations } = await startAppleServer();

  await revokeAppleToken(settings, 'usedCode');

  expect(revocations).toEqual([]);
});

test.each([
  { '/auth/token': [503] },
  { '/auth/token': [400, { error: 'invalid_client' }] },
  { '/auth/revoke': [503] },
])('reports %j as unavailable', async responseByPath => {
  const { settings } = await startAppleServer(responseByPath);

  await expect(revokeAppleToken(settings, 'iosCode')).rejects.toMatchObject({
    code: 'unavailable',
  });
});
