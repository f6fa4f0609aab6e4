import { screen } from '@testing-library/react-native';
import { queryDocuments } from '../support/emulatorDocuments';
import { buildBillEntries } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';

const MERCHANT = 'Baan Suan Kitchen';

/** Opens Settings once the account's one bill is in the cloud. */
async function openSyncedSettings() {
  const app = await renderApp({
    isSignedIn: true,
    records: buildBillEntries({ merchant: MERCHANT }),
  });
  await press('Settings');
  await screen.findByText('Backed up just now');
  return app;
}

async function confirmDeletion(buttonLabel = 'Delete my account') {
  await fill('Type DELETE to confirm', 'delete');
  await press(buttonLabel);
}

async function signInAgain() {
  await press('Done');
  await press('Sign in to back up');
  await press('Continue with Google');
}

async function countCloudBills(ownerId) {
  return (await queryDocuments('bills', 'ownerId', ownerId)).length;
}

test('deleting the account signs out, and its cloud data is gone at the next sign-in', async () => {
  const { ownerId } = await openSyncedSettings();
  expect(await countCloudBills(ownerId)).toBe(1);

  await press('Delete account');
  await press(/Erase it too/);
  await confirmDeletion();
  await signInAgain();
  await screen.findByText('Backed up just now');
  await press('Home');

  expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
  expect(await countCloudBills(ownerId)).toBe(0);
  expect(await queryDocuments('expenses', 'ownerId', ownerId)).toEqual([]);
});

test('kept bills join a later account only after the user agrees', async () => {
  await openSyncedSettings();
  await press('Delete account');
  await confirmDeletion();
  await signInAgain();

  await screen.findByText(/1 bill from a deleted account/);
  await press('Home');
  expect(screen.queryByText(MERCHANT)).toBeNull();
  await press('Add to this account');
  expect(await screen.findByText(MERCHANT)).toBeOnTheScreen();
});

test('an interrupted deletion can be finished after a restart', async () => {
  const { changeSettings, ownerId, restart } = await openSyncedSettings();
  await changeSettings({
    faults: { 'functions.deleteAccount': { code: 'timeout' } },
  });
  await press('Delete account');
  await confirmDeletion();
  await screen.findByText(/Couldn’t reach the server/);

  await changeSettings({ faults: {} });
  await restart();
  await press('Settings');
  await press('Deleting your account didn’t finish.');
  await confirmDeletion('Finish deleting');

  await screen.findByText('Account deleted');
  expect(await countCloudBills(ownerId)).toBe(0);
});

test('stopping an interrupted deletion resumes the backup', async () => {
  const pendingDeletion = { keepLocalData: true, isCloudDataDeleted: false };
  await renderApp({ isSignedIn: true, values: { pendingDeletion } });
  await press('Settings');
  await press('Delete account');
  await press('Stop deleting');

  expect(await screen.findByText('Backed up just now')).toBeOnTheScreen();
});

test('a cancelled reauthentication deletes nothing', async () => {
  const { changeSettings, ownerId } = await openSyncedSettings();
  await changeSettings({ signInOutcome: 'cancel' });
  await press('Delete account');
  await confirmDeletion();

  await screen.findByText(/sign in once more/);
  expect(await countCloudBills(ownerId)).toBe(1);
});

test('in Thai, only the Thai confirmation starts the deletion', async () => {
  const { outputs } = await renderApp({
    isSignedIn: true,
    settings: { language: 'th' },
  });
  await press('ตั้งค่า');
  await press('ลบบัญชี');

  await fill(/เพื่อยืนยัน/, 'DELETE');
  await press('ลบบัญชีของฉัน');
  await screen.findByText(/ให้ตรงก่อน/);
  expect(outputs.get().calls).not.toContain('identity.requestCredential');

  await fill(/เพื่อยืนยัน/, 'ลบบัญชี');
  await press('ลบบัญชีของฉัน');
  expect(await screen.findByText('ลบบัญชีแล้ว')).toBeOnTheScreen();
});

test('a deletion by another phone is reported at the next sync', async () => {
  const { changeSettings, services } = await openSyncedSettings();
  await changeSettings({ isForeground: false });
  await services.functions.deleteAccount({ appleAuthorizationCode: null });
  await changeSettings({ isForeground: true });

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
});
