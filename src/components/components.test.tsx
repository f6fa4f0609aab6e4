import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Dimensions, Modal, StyleSheet } from 'react-native';
import { parseAmount } from '../domain/money';
import { createI18n } from '../i18n/createI18n';
import { ThemeProvider } from '../theme/ThemeProvider';
import { Amount } from './Amount';
import { Button } from './Button';
import { useAmountErrorFormatter } from './fields/useAmountErrorFormatter';
import { ErrorBoundary } from './layout/ErrorBoundary';
import { OverlayProvider } from './layout/OverlayProvider';
import { ConfirmSheet } from './sheets/ConfirmSheet';
import { FormSheet } from './sheets/FormSheet';
import { Sheet } from './sheets/Sheet';
import { Text } from './Text';
import { useToast } from './toast/ToastProvider';

const i18n = createI18n('en');

function wrapper({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <OverlayProvider>{children}</OverlayProvider>
    </I18nextProvider>
  );
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function getFontSize(text) {
  return StyleSheet.flatten(screen.getByText(text).props.style).fontSize;
}

beforeEach(() => jest.useFakeTimers());

describe('Text', () => {
  test.each([
    ['Pad thai', 'Figtree-Regular'],
    ['ผัดไทย', 'Anuphan-Regular'],
    ['Paid by พลอย', 'Anuphan-Regular'],
    ['Your share ฿95.00', 'Figtree-Regular'],
  ])('sets "%s" in %s', (text, fontFamily) => {
    render(<Text>{text}</Text>);
    expect(screen.getByText(text)).toHaveStyle({ fontFamily });
  });

  test('sets ฿ in the Thai font inside an English sentence', () => {
    render(<Text>Your share ฿95.00</Text>);
    expect(screen.getByText('฿')).toHaveStyle({
      fontFamily: 'Anuphan-Regular',
    });
  });

  test.each([
    [undefined, { fontSize: 30, lineHeight: 46 }],
    [1.2, { fontSize: 18, lineHeight: 28 }],
  ])(
    'scales its size and line height together, with maxFontSizeMultiplier %s',
    (multiplier, expected) => {
      Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 3 } });
      render(<Text maxFontSizeMultiplier={multiplier}>น้ำ</Text>, {
        wrapper: ThemeProvider,
      });
      expect(screen.getByText('น้ำ')).toHaveStyle(expected);
    },
  );
});

test('Amount shrinks in proportion to the width that it is granted', () => {
  const text = '฿9,999,999.99';
  render(<Amount amount={999999999} currency="THB" size="large" />);
  const [wideFontSize, narrowFontSize] = [200, 100].map(width => {
    fireEvent(screen.getByText(text), 'layout', {
      nativeEvent: { layout: { width } },
    });
    return getFontSize(text);
  });
  expect(narrowFontSize).toBeCloseTo(wideFontSize / 2);
});

test.each([
  ['abc', 'THB', 'Use numbers only, like 1200.00.'],
  ['-5', 'THB', 'The amount can’t be negative.'],
  ['1.2345', 'THB', 'THB has at most 2 decimals.'],
  ['1.5', 'JPY', 'JPY has no decimals.'],
  ['99999999999', 'THB', 'The most you can enter is ฿10,000,000,000.'],
])('the error for "%s" in %s names its cause', (text, currency, expected) => {
  const { result } = renderHook(useAmountErrorFormatter, { wrapper });
  expect(result.current(parseAmount(text, currency).reason, currency)).toBe(
    expected,
  );
});

describe('Sheet', () => {
  function SiblingSheets({ isFirstVisible }) {
    return (
      <>
        <Sheet isVisible={isFirstVisible} title="First" />
        <Sheet isVisible title="Second" />
      </>
    );
  }

  function NestedSheets({ isOuterVisible, onHidden = () => {} }) {
    return (
      <Sheet
        isVisible={isOuterVisible}
        title="Outer"
        onHidden={() => onHidden('Outer')}
      >
        <Sheet isVisible title="Inner" onHidden={() => onHidden('Inner')} />
      </Sheet>
    );
  }

  test('asks to close on Android back', () => {
    const onClose = jest.fn();
    render(<Sheet isVisible onClose={onClose} />, { wrapper });
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('opens only after a sibling sheet has closed', () => {
    render(<SiblingSheets isFirstVisible />, { wrapper });
    expect(screen.getByRole('heading')).toHaveTextContent('First');
    screen.rerender(<SiblingSheets isFirstVisible={false} />);
    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });

  test('opens over the sheet that contains it', () => {
    render(<NestedSheets isOuterVisible />, { wrapper });
    expect(screen.getByText('Inner')).toBeOnTheScreen();
  });

  test('dismisses an inner sheet before itself', () => {
    const onHidden = jest.fn();
    render(<NestedSheets isOuterVisible onHidden={onHidden} />, { wrapper });
    screen.rerender(
      <NestedSheets isOuterVisible={false} onHidden={onHidden} />,
    );
    expect(onHidden.mock.calls).toEqual([['Inner'], ['Outer']]);
  });
});

test('FormSheet with unsaved input closes only after Discard', async () => {
  const onClose = jest.fn();
  render(<FormSheet isVisible isDirty onClose={onClose} />, { wrapper });
  await pressButton('Dismiss');
  expect(onClose).not.toHaveBeenCalled();
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('ConfirmSheet', () => {
  function renderConfirmSheet(onConfirm) {
    render(
      <ConfirmSheet
        isVisible
        title="Delete this bill?"
        message="Its expense is deleted too."
        confirmLabel="Delete"
        onConfirm={onConfirm}
      />,
      { wrapper },
    );
  }

  test('confirms once when pressed twice in one tick', async () => {
    const onConfirm = jest.fn().mockResolvedValue();
    renderConfirmSheet(onConfirm);
    const button = screen.getByRole('button', { name: 'Delete' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  test('displays a failure', async () => {
    renderConfirmSheet(() => Promise.reject(new Error('Storage is full')));
    await pressButton('Delete');
    expect(screen.getByText('That didn’t work. Try again.')).toBeOnTheScreen();
  });
});

describe('a toast', () => {
  function DeleteButton({ action }) {
    const { showToast } = useToast();
    return (
      <Button
        label="Delete"
        onPress={() => showToast({ message: 'Item deleted', action })}
      />
    );
  }

  test('is announced to screen readers', async () => {
    render(<DeleteButton />, { wrapper });
    await pressButton('Delete');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Item deleted',
    );
  });

  test('hides after its timeout', async () => {
    render(<DeleteButton />, { wrapper });
    await pressButton('Delete');
    const toast = screen.getByRole('alert');
    act(() => jest.advanceTimersByTime(4000));
    expect(toast).not.toBeOnTheScreen();
  });

  test('offers its action over an open sheet', async () => {
    const action = { label: 'Undo', onPress: jest.fn() };
    render(
      <Sheet isVisible>
        <DeleteButton action={action} />
      </Sheet>,
      { wrapper },
    );
    await pressButton('Delete');
    await pressButton('Undo');
    expect(action.onPress).toHaveBeenCalledTimes(1);
  });
});

test('ErrorBoundary mounts its children again on request', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
    { wrapper },
  );
  consoleError.mockRestore();
  shouldThrow = false;
  await pressButton('Back to Home');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
