/** The server's keys, held in Secret Manager. docs/releasing.md says where each comes from. */
import { defineSecret } from 'firebase-functions/params';
import * as v from 'valibot';

type Secret = ReturnType<typeof defineSecret>;

const APP_STORE_SECRETS = {
  issuerId: defineSecret('APP_STORE_ISSUER_ID'),
  keyId: defineSecret('APP_STORE_KEY_ID'),
  privateKey: defineSecret('APP_STORE_PRIVATE_KEY'),
};
const APPLE_SIGN_IN_SECRETS = {
  teamId: defineSecret('APPLE_TEAM_ID'),
  keyId: defineSecret('APPLE_SIGN_IN_KEY_ID'),
  privateKey: defineSecret('APPLE_SIGN_IN_PRIVATE_KEY'),
};
const PLAY_SECRET = defineSecret('PLAY_SERVICE_ACCOUNT_KEY');

/** A function can read only the secrets that are bound to it. */
export const SECRETS_BY_CALLABLE = {
  verifyPurchase: [...Object.values(APP_STORE_SECRETS), PLAY_SECRET],
  deleteAccount: Object.values(APPLE_SIGN_IN_SECRETS),
};

const serviceAccountKeySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ client_email: v.string(), private_key: v.string() }),
);

function readSecret(secret: Secret): string {
  const value = secret.value().trim();
  if (value === '') {
    throw new Error(
      `The secret ${secret.name} is missing. Run: firebase functions:secrets:set ${secret.name}`,
    );
  }
  return value;
}

function readSecrets<Key extends string>(
  secrets: Record<Key, Secret>,
): Record<Key, string> {
  const entries = Object.entries<Secret>(secrets).map(([key, secret]) => [
    key,
    readSecret(secret),
  ]);
  return Object.fromEntries(entries);
}

export function readAppStoreKey(): Record<
  keyof typeof APP_STORE_SECRETS,
  string
> {
  return readSecrets(APP_STORE_SECRETS);
}

export function readAppleSignInKey(): Record<
  keyof typeof APPLE_SIGN_IN_SECRETS,
  string
> {
  return readSecrets(APPLE_SIGN_IN_SECRETS);
}

export function readPlayKey(): { email: string; key: string } {
  const result = v.safeParse(serviceAccountKeySchema, readSecret(PLAY_SECRET));
  if (!result.success) {
    // The schema's own error would put the key in the log.
    throw new Error(
      `The secret ${PLAY_SECRET.name} must be a service account's JSON key file`,
    );
  }
  return { email: result.output.client_email, key: result.output.private_key };
}
