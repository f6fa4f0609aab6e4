export type IdentityProvider = 'apple' | 'google';

export interface IdentityCredential {
  provider: IdentityProvider;
  idToken: string;
  /** Apple only: the nonce whose hash is in `idToken`. */
  rawNonce?: string;
  /** Apple only: the single-use code with which the server revokes the app's access. */
  authorizationCode?: string;
  /** Apple only: the user's name, which it reports at the first sign-in alone. */
  displayName?: string;
}

/** The system's Apple and Google sign-in dialogs. */
export interface Identity {
  /** Rejects with `cancelled`, `denied` or `unavailable`. */
  requestCredential(provider: IdentityProvider): Promise<IdentityCredential>;
}

export interface AuthUser {
  uid: string;
  provider: IdentityProvider;
  /** The user's id at each linked provider. Unlike `uid`, it outlives the account's deletion. */
  providerUserIds: string[];
  displayName: string | null;
  email: string | null;
}

export interface Auth {
  /** Calls `listener` once the persisted session is read, and at each change. Returns the unsubscribe function. */
  subscribe(listener: (user: AuthUser | null) => void): () => void;
  signIn(credential: IdentityCredential): Promise<AuthUser>;
  /** Rejects with `denied` if `credential` belongs to another account. */
  reauthenticate(credential: IdentityCredential): Promise<void>;
  signOut(): Promise<void>;
  deleteUser(): Promise<void>;
}
