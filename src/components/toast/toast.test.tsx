import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  pressButton,
  renderComponent,
} from '../../../tests/support/renderComponent';
import { Button } from '../Button';
import { Sheet } from '../sheets/Sheet';
import { useToast } from './ToastProvider';

const navigationToast = {
  message: 'Food budget exceeded',
  action: { label: 'View', onPress: () => {} },
  isActionNavigation: true,
};

function ToastButton({ toast }) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast(toast)} />;
}

async function displayToast(toast, { isSheetOpen = false } = {}) {
  const button = <ToastButton toast={toast} />;
  renderComponent(isSheetOpen ? <Sheet isVisible>{button}</Sheet> : button);
  await pressButton('Show');
}

beforeEach(() => jest.useFakeTimers());

test('is announced to screen readers', async () => {
  await displayToast({ message: 'Item deleted' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Item deleted',
  );
});

test('hides after its timeout', async () => {
  await displayToast({ message: 'Item deleted' });
  const toast = screen.getByRole('alert');
  act(() => jest.advanceTimersByTime(4000));
  expect(toast).not.toBeOnTheScreen();
});

test('offers its action over an open sheet', async () => {
  const action = { label: 'Undo', onPress: jest.fn() };
  await displayToast(
    { message: 'Item deleted', action },
    { isSheetOpen: true },
  );
  await pressButton('Undo');
  expect(action.onPress).toHaveBeenCalledTimes(1);
});

test('offers a navigation action over a screen', async () => {
  await displayToast(navigationToast);
  expect(screen.getByText('View')).toBeOnTheScreen();
});

test('omits a navigation action over an open sheet', async () => {
  await displayToast(navigationToast, { isSheetOpen: true });
  expect(screen.queryByText('View')).toBeNull();
});
