import {
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import {
  ComponentProviders,
  pressButton,
  renderComponent,
} from '../../tests/support/renderComponent';
import { parseAmount } from '../domain/money';
import { ThemeProvider } from '../theme/ThemeProvider';
import { Amount } from './Amount';
import { AvatarStack } from './AvatarStack';
import { Input } from './fields/Input';
import { useAmountErrorFormatter } from './fields/useAmountErrorFormatter';
import { ErrorBoundary } from './layout/ErrorBoundary';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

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
  const { result } = renderHook(useAmountErrorFormatter, {
    wrapper: ComponentProviders,
  });
  expect(result.current(parseAmount(text, currency).reason, currency)).toBe(
    expected,
  );
});

test.each([
  ['android', false],
  ['ios', true],
])(
  'on %s, selectTextOnFocus of a focused Input is %s',
  (platform, expected) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    renderComponent(<Input label="Amount" value="95" selectTextOnFocus />);
    fireEvent(screen.getByLabelText('Amount'), 'focus');
    replacedPlatform.restore();
    expect(screen.getByLabelText('Amount')).toHaveProp(
      'selectTextOnFocus',
      expected,
    );
  },
);

test.each([
  ['AvatarStack', <AvatarStack people={[{ name: 'Label', colorIndex: 0 }]} />],
  ['ProgressBar', <ProgressBar progress={0.5} label="Label" />],
])('%s has a label but takes no screen reader focus', (_name, element) => {
  render(element);
  expect(screen.getByLabelText('Label')).not.toHaveProp('accessible', true);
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
  renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  shouldThrow = false;
  await pressButton('Back to Home');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
