import { randomUUID } from 'node:crypto';
import { createEmulatorServices } from '../../../dev/emulatorServices';
import { buildCredential, signInPhone } from '../support/phone';

function readSession(auth) {
  return new Promise(resolve => auth.subscribe(resolve));
}

test('returns the name and address of a Google account', async () => {
  const email = `${randomUUID()}@example.com`;
  const credential = buildCredential('google', { name: 'Mali', email });

  expect(await createEmulatorServices().auth.signIn(credential)).toEqual({
    uid: expect.any(String),
    provider: 'google',
    providerUserIds: [`google.com/${JSON.parse(credential.idToken).sub}`],
    displayName: 'Mali',
    email,
  });
});

test('returns the name that Apple reports outside its token', async () => {
  const credential = { ...buildCredential('apple'), displayName: 'Mali' };

  expect(await createEmulatorServices().auth.signIn(credential)).toMatchObject({
    provider: 'apple',
    displayName: 'Mali',
  });
});

test('reports a refused credential as denied', async () => {
  await expect(
    signInPhone({ provider: 'google', idToken: 'invalid' }),
  ).rejects.toMatchObject({ code: 'denied' });
});

test('signing out affects only that instance', async () => {
  const credential = buildCredential();
  const phone = await signInPhone(credential);
  const secondPhone = await signInPhone(credential);

  await phone.auth.signOut();

  expect(await readSession(phone.auth)).toBeNull();
  expect(await readSession(secondPhone.auth)).toMatchObject({ uid: phone.uid });
});

test('denies reauthentication as another account', async () => {
  const otherCredential = buildCredential();
  await signInPhone(otherCredential);
  const { auth } = await signInPhone();

  await expect(auth.reauthenticate(otherCredential)).rejects.toMatchObject({
    code: 'denied',
  });
});

test('cannot delete a user while signed out', async () => {
  await expect(
    createEmulatorServices().auth.deleteUser(),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});
