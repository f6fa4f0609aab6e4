import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  /** Called without the press event, so a function with optional parameters is safe to pass. */
  onPress?(): void;
}

/** The base of every control: a `Pressable` with the button role that dims while pressed. */
export function Touchable({
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
