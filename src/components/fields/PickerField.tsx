import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface PickerFieldProps extends FieldProps {
  value: string;
  leading: ReactNode;
  hasChevron?: boolean;
  /** The sheet or dialog that `onPress` opens. */
  children: ReactNode;
  onPress(): void;
}

/** A field whose value is chosen instead of typed. */
export function PickerField({
  value,
  leading,
  hasChevron = false,
  children,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={t('labelWithValue', { label: fieldProps.label, value })}
        onPress={onPress}
        style={boxStyles.box}
      >
        {leading}
        <Text style={styles.value}>{value}</Text>
        {hasChevron && (
          <Icon icon={ChevronDown} size={18} color="onSurfaceVariant" />
        )}
      </Touchable>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
