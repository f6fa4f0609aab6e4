import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Tracks an input's focus. `focusHandlers` also call the given `onFocus` and `onBlur`. */
export function useFocusState({ onFocus, onBlur }: FocusHandlers): {
  isFocused: boolean;
  focusHandlers: FocusHandlers;
} {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    focusHandlers: {
      onFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}
