import type { ReactNode, Ref, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import { useFontScale } from '../../theme/fontScale';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { getFontStyle, type TextVariant } from '../../theme/typography';
import { useFocusState } from './useFocusState';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Read by screen readers. */
  label: string;
  value: string;
  variant?: TextVariant;
  align?: 'left' | 'right';
  /** The field that the keyboard's Next key focuses, without closing the keyboard. */
  nextRef?: RefObject<TextInput | null>;
}

/** A text input without a box, in the font for its text's script. */
export function Input({
  label,
  variant = 'body',
  align,
  nextRef,
  returnKeyType = nextRef && 'next',
  maxFontSizeMultiplier,
  selectTextOnFocus,
  style,
  ...inputProps
}: InputProps): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const fontScale = useFontScale(maxFontSizeMultiplier);
  const { isFocused, focusHandlers } = useFocusState(inputProps);
  // With `selectTextOnFocus`, Android selects again at the next layout, so the next key
  // would replace the text. iOS needs the prop to stay: it can read it after `onFocus`.
  const isFocusedOnAndroid = isFocused && Platform.OS === 'android';
  const { value, placeholder = '', multiline } = inputProps;
  const { fontFamily, fontSize, letterSpacing, lineHeight } = getFontStyle(
    variant,
    value || placeholder,
    fontScale,
  );
  const nextKeyProps: TextInputProps | undefined = nextRef && {
    submitBehavior: 'submit',
    onSubmitEditing: () => nextRef.current?.focus(),
  };
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      allowFontScaling={false}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      returnKeyType={returnKeyType}
      // The return key that iOS adds above a number pad is in English by default.
      inputAccessoryViewButtonLabel={t(
        returnKeyType === 'next' ? 'actions.next' : 'actions.done',
      )}
      {...nextKeyProps}
      {...inputProps}
      selectTextOnFocus={selectTextOnFocus && !isFocusedOnAndroid}
      {...focusHandlers}
      style={[
        styles.input,
        multiline && styles.multiline,
        {
          fontFamily,
          fontSize,
          letterSpacing,
          // iOS draws a single line off centre if it has a `lineHeight`.
          lineHeight: multiline ? lineHeight : undefined,
          color: colors.onSurface,
          textAlign: align,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
  },
  multiline: {
    minHeight: 140,
    maxHeight: 220,
    paddingVertical: SPACING.md,
    verticalAlign: 'top',
  },
});
