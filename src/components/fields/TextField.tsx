import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { useFieldBoxStyles } from './useFieldBoxStyles';
import { useFocusState } from './useFocusState';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style'> {
  /** Marks the box without a message, for a narrow field whose `FieldError` spans its row. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  isLabelHidden,
  error,
  isInvalid = Boolean(error),
  leading,
  trailing,
  style,
  boxStyle,
  ...inputProps
}: TextFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  const { isFocused, focusHandlers } = useFocusState(inputProps);
  return (
    <Field
      label={inputProps.label}
      isLabelHidden={isLabelHidden}
      error={error}
      style={style}
    >
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          isInvalid && boxStyles.invalid,
          boxStyle,
        ]}
      >
        {leading}
        <Input {...inputProps} style={styles.input} {...focusHandlers} />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, alignSelf: 'stretch' } });
