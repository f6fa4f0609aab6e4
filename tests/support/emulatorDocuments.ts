/** Reads the Firestore emulator over REST, because the Admin SDK cannot load in screen tests. */
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorServices';
import firebaseDevConfig from '../../firebase.dev.json';

const { host, port } = firebaseDevConfig.emulators.firestore;
const QUERY_URL = `http://${host}:${port}/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents:runQuery`;

/** Returns the fields of each document in a collection group whose `fieldPath` equals `stringValue`. */
export async function queryDocuments(collectionId, fieldPath, stringValue) {
  const response = await fetch(QUERY_URL, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify({
      structuredQuery: {
        from: [{ collectionId, allDescendants: true }],
        where: {
          fieldFilter: {
            field: { fieldPath },
            op: 'EQUAL',
            value: { stringValue },
          },
        },
      },
    }),
  });
  if (!response.ok) {
    throw new Error(`runQuery failed with status ${response.status}`);
  }
  return (await response.json()).flatMap(
    ({ document }) => document?.fields ?? [],
  );
}
