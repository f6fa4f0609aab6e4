import { validateFeedbackText } from './feedbackText';

test.each([
  [0, 'empty'],
  [1, null],
  [2000, null],
  [2001, 'tooLong'],
])('%i characters within whitespace give %s', (length, expected) => {
  expect(validateFeedbackText(` ${'ก'.repeat(length)}\n`)).toBe(expected);
});
