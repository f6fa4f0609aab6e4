import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextAction {
  label: string;
  onPress(): void;
}

interface TextButtonProps extends TextAction {
  color?: ColorName;
  isDisabled?: boolean;
}

/** An inline action such as "See all". */
export function TextButton({
  label,
  color = 'primary',
  isDisabled = false,
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Text
        variant="label"
        color={isDisabled ? 'onSurfaceVariant' : color}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
