import { Platform } from 'react-native';
import { focusInput } from './focusInput';

/** Returns the calls that `focusInput` makes on an input, as they occur. */
function recordCalls(platform) {
  const calls = [];
  jest.replaceProperty(Platform, 'OS', platform);
  focusInput({
    current: {
      focus: () => calls.push('focus'),
      blur: () => calls.push('blur'),
    },
  });
  return calls;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('on iOS, focuses at once', () => {
  expect(recordCalls('ios')).toEqual(['focus']);
});

test('on Android, blurs at once and focuses after a delay', () => {
  const calls = recordCalls('android');
  expect(calls).toEqual(['blur']);
  jest.runAllTimers();
  expect(calls).toEqual(['blur', 'focus']);
});
