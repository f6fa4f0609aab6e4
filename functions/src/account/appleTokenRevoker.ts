/** Sign in with Apple's REST API. Apple requires the revocation when an account is deleted. */
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { sign } from 'jsonwebtoken';
import * as v from 'valibot';

export const APPLE_ID_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10_000;

export interface AppleSignInSettings {
  origin: string;
  key: { teamId: string; keyId: string; privateKey: string };
  /** The OAuth client of a sign-in on iOS. */
  bundleId: string;
  /** The OAuth client of a sign-in on Android, and its return URL. */
  servicesId: string;
  redirectUrl: string;
}

type Form = { client_id: string } & Record<string, string>;

const tokenResponseSchema = v.union([
  v.object({ refresh_token: v.string() }),
  v.object({ error: v.string() }),
]);

function postForm(
  { origin, key }: AppleSignInSettings,
  path: string,
  form: Form,
): Promise<Response> {
  const clientSecret = sign({}, key.privateKey, {
    algorithm: 'ES256',
    keyid: key.keyId,
    issuer: key.teamId,
    subject: form.client_id,
    audience: APPLE_ID_ORIGIN,
    expiresIn: '5m',
  });
  return fetch(origin + path, {
    method: 'POST',
    body: new URLSearchParams({ ...form, client_secret: clientSecret }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

/** Returns false if `code` is expired, already used or issued to another client. */
async function revokeClientToken(
  settings: AppleSignInSettings,
  client: Form,
  code: string,
): Promise<boolean> {
  const exchange = await postForm(settings, '/auth/token', {
    ...client,
    grant_type: 'authorization_code',
    code,
  });
  const grant = v.parse(tokenResponseSchema, await exchange.json());
  if ('error' in grant) {
    if (grant.error === 'invalid_grant') {
      return false;
    }
    throw new Error(`/auth/token refused ${client.client_id}: ${grant.error}`);
  }
  const revocation = await postForm(settings, '/auth/revoke', {
    client_id: client.client_id,
    token: grant.refresh_token,
    token_type_hint: 'refresh_token',
  });
  if (!revocation.ok) {
    throw new Error(`/auth/revoke returned HTTP ${revocation.status}`);
  }
  return true;
}

/** A code does not name its client, so it is tried as the iOS one, then as the Android one. */
export async function revokeAppleToken(
  settings: AppleSignInSettings,
  authorizationCode: string,
): Promise<void> {
  const clients: Form[] = [
    { client_id: settings.bundleId },
    { client_id: settings.servicesId, redirect_uri: settings.redirectUrl },
  ];
  try {
    for (const client of clients) {
      if (await revokeClientToken(settings, client, authorizationCode)) {
        return;
      }
    }
  } catch (error) {
    logger.error('Apple token revocation failed', error);
    throw new HttpsError('unavailable', 'Apple token revocation failed');
  }
  // A repeated deletion sends a used code, and must still succeed.
  logger.warn('appleAuthorizationCode is expired or already used');
}
