import {
  type AuthCredential,
  type Auth as AuthClient,
  deleteUser,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCredential,
  signOut,
  type User,
} from 'firebase/auth';
import type { Auth, AuthUser, IdentityCredential } from '../auth';
import { ServiceError } from '../ServiceError';
import { runRequest } from './runRequest';

const APPLE_PROVIDER_ID = 'apple.com';

function toAuthCredential({
  provider,
  idToken,
  rawNonce,
}: IdentityCredential): AuthCredential {
  return provider === 'apple'
    ? new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce })
    : GoogleAuthProvider.credential(idToken);
}

/**
 * Firebase links providers that share an email address. Such an account counts
 * as Apple's, whose token must be revoked when the account is deleted.
 */
function toAuthUser({ uid, providerData, displayName, email }: User): AuthUser {
  const hasAppleProvider = providerData.some(
    ({ providerId }) => providerId === APPLE_PROVIDER_ID,
  );
  return {
    uid,
    provider: hasAppleProvider ? 'apple' : 'google',
    providerUserIds: providerData.map(info => `${info.providerId}/${info.uid}`),
    displayName,
    email,
  };
}

export function createFirebaseAuth(client: AuthClient): Auth {
  function getCurrentUser(): User {
    if (client.currentUser === null) {
      throw new ServiceError('unauthenticated', 'No user is signed in');
    }
    return client.currentUser;
  }

  return {
    subscribe: listener =>
      onAuthStateChanged(client, user => listener(user && toAuthUser(user))),

    signIn: credential =>
      runRequest(async () => {
        const { user } = await signInWithCredential(
          client,
          toAuthCredential(credential),
        );
        return {
          ...toAuthUser(user),
          displayName: user.displayName ?? credential.displayName ?? null,
        };
      }),

    reauthenticate: credential =>
      runRequest(async () => {
        await reauthenticateWithCredential(
          getCurrentUser(),
          toAuthCredential(credential),
        );
      }),

    signOut: () => runRequest(() => signOut(client)),

    deleteUser: () => runRequest(() => deleteUser(getCurrentUser())),
  };
}
