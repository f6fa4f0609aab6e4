export interface TestLogin {
  /** The token's subject. One `id` always signs in to the same emulator account. */
  id: string;
  displayName: string;
  email: string;
}

export const TEST_LOGINS: readonly TestLogin[] = [
  { id: 'mali', displayName: 'Mali', email: 'mali@example.com' },
  { id: 'somchai', displayName: 'สมชาย', email: 'somchai@example.com' },
  { id: 'alex', displayName: 'Alex', email: 'alex@example.com' },
];

/** Returns a login that has no account yet, so that tests can share the emulators. */
export function createUniqueLogin(displayName = 'Mali'): TestLogin {
  const id = `user-${Math.random().toString(36).slice(2, 10)}`;
  return { id, displayName, email: `${id}@example.com` };
}
