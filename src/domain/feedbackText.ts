import { MAX_FEEDBACK_LENGTH } from './limits';

/** Returns why `text` cannot be sent, or null if it can. Outer whitespace is not sent and does not count. */
export function validateFeedbackText(text: string): 'empty' | 'tooLong' | null {
  const { length } = text.trim();
  if (length === 0) {
    return 'empty';
  }
  return length > MAX_FEEDBACK_LENGTH ? 'tooLong' : null;
}
