import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { TextFieldProps } from '../../../components/fields/TextField';
import { normalizeSearchText } from '../../../domain/textSearch';

interface TypedConfirmation {
  fieldProps: TextFieldProps;
  /** Returns whether the text is the confirmation word. If not, focuses the field and displays its error. */
  validateText(): boolean;
  clearText(): void;
}

export function useTypedConfirmation(): TypedConfirmation {
  const { t } = useTranslation('account');
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const word = t('delete.confirmationWord');
  const isMatch = normalizeSearchText(text) === normalizeSearchText(word);
  return {
    fieldProps: {
      ref: inputRef,
      label: t('delete.confirmationLabel', { word }),
      value: text,
      error:
        isSubmitted && !isMatch
          ? t('delete.confirmationError', { word })
          : null,
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      returnKeyType: 'done',
      onChangeText: setText,
    },
    validateText() {
      setIsSubmitted(true);
      if (!isMatch) {
        inputRef.current?.focus();
      }
      return isMatch;
    },
    clearText() {
      setText('');
      setIsSubmitted(false);
    },
  };
}
