import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import firebaseDevConfig from '../../firebase.dev.json';

/** Loads firestore.rules into a project of its own for the calling test file. */
export function setUpRules() {
  let environment;

  beforeAll(async () => {
    // The SDK logs every denial.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-salueng-rules',
      firestore: {
        ...firebaseDevConfig.emulators.firestore,
        rules: readFileSync(
          path.join(__dirname, '../../firestore.rules'),
          'utf8',
        ),
      },
    });
  });
  afterAll(() => environment.cleanup());

  return {
    /** Returns a client that is signed in as `uid`, or signed out if `uid` is null. */
    createClient: (uid, claims = {}) =>
      (uid === null
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid, claims)
      ).firestore(),

    seedDocument: (documentPath, data) =>
      environment.withSecurityRulesDisabled(context =>
        context.firestore().doc(documentPath).set(data),
      ),
  };
}

/** Resolves to `allowed` or `denied`. Any other failure rejects. */
export async function getOutcome(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') {
      return 'denied';
    }
    throw error;
  }
}
