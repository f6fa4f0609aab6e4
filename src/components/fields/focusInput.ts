import type { RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

const WINDOW_FOCUS_DELAY_MS = 200;

/** Focuses an input and opens the keyboard, also just after a sheet has opened or closed. */
export function focusInput(inputRef: RefObject<TextInput | null>): void {
  if (Platform.OS !== 'android') {
    inputRef.current?.focus();
    return;
  }
  // Back hides the keyboard without a blur, and `focus` ignores a focused input.
  inputRef.current?.blur();
  // A sheet is a window of its own, and only the focused window can open the keyboard.
  setTimeout(() => inputRef.current?.focus(), WINDOW_FOCUS_DELAY_MS);
}
