import type { ReactNode, Ref, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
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
  const { value, placeholder = '', multiline } = inputProps;
  // `lineHeight` is left out, because iOS draws an input's text off centre with it.
  const { fontFamily, fontSize, letterSpacing } = getFontStyle(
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
      // While this is set, Android also selects at the next layout, so the next key would replace the text.
      selectTextOnFocus={selectTextOnFocus && !isFocused}
      {...focusHandlers}
      style={[
        styles.input,
        multiline && styles.multiline,
        {
          fontFamily,
          fontSize,
          letterSpacing,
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
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 140,
    maxHeight: 220,
    paddingVertical: SPACING.md,
    verticalAlign: 'top',
  },
});
