import { screen } from '@testing-library/react-native';
import { renderApp } from '../tests/support/renderApp';
import { press } from '../tests/support/userActions';
import { createStore } from './store/createStore';
import { savePreferences } from './store/preferences/preferenceThunks';

test('a failed read of local data can be retried', async () => {
  const consoleWarn = jest
    .spyOn(console, 'warn')
    .mockImplementationOnce(() => {});
  const { t, changeSettings } = await renderApp({
    settings: { faults: { 'storage.getAllKeys': { code: 'unknown' } } },
  });
  expect(screen.getByText(t('loadFailure.title'))).toBeOnTheScreen();
  expect(consoleWarn).toHaveBeenCalledWith(
    'The active account failed to load',
    expect.objectContaining({ code: 'unknown' }),
  );

  await changeSettings({ faults: {} });
  await press(t('actions.tryAgain'));

  expect(await screen.findByRole('button', { name: 'Home' })).toBeSelected();
});

test("the stored language overrides the phone's", async () => {
  const { services, restart } = await renderApp({
    settings: { language: 'en' },
  });
  await createStore(services).dispatch(savePreferences({ language: 'th' }));

  await restart();

  expect(await screen.findByRole('button', { name: 'หน้าแรก' })).toBeSelected();
});
