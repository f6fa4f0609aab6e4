import type { ReactNode, Ref, RefObject } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import {
  getFontStyle,
  MAX_FONT_SCALE,
  type TextVariant,
} from '../../theme/typography';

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
  style,
  ...inputProps
}: InputProps): ReactNode {
  const { scheme, colors } = useTheme();
  const { value, placeholder = '', multiline } = inputProps;
  // `lineHeight` is left out, because iOS draws an input's text off centre with it.
  const { fontFamily, fontSize, letterSpacing } = getFontStyle(
    variant,
    value || placeholder,
  );
  const nextKeyProps: TextInputProps | undefined = nextRef && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextRef.current?.focus(),
  };
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      {...nextKeyProps}
      {...inputProps}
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
