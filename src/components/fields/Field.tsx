import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Text } from '../Text';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where the layout already names the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Places a label above a control, and its error below. */
export function Field({
  label,
  isLabelHidden = false,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
