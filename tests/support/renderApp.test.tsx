import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { press } from './userActions';

test('a Thai phone with demo data opens the Bills tab', async () => {
  const { t } = await renderApp({
    records: 'demo',
    settings: { language: 'th' },
  });

  await press(t('tabs.Bills'));

  expect(screen.getByRole('button', { name: t('tabs.Bills') })).toBeSelected();
});

test('a signed-in phone reaches Firestore only while it is online', async () => {
  const { services, ownerId, changeSettings } = await renderApp({
    isSignedIn: true,
  });
  await expect(services.database.getEntitlement(ownerId)).resolves.toBeNull();

  await changeSettings({ isOnline: false });

  await expect(services.database.getEntitlement(ownerId)).rejects.toMatchObject(
    { code: 'unavailable' },
  );
});
