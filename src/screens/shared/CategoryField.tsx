import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PickerField } from '../../components/fields/PickerField';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSheet } from '../../components/sheets/useSheet';
import type { CategoryOption } from './useCategoryOptions';

interface CategoryFieldProps {
  options: CategoryOption[];
  value: string;
  error?: string | null;
  onChange(value: string): void;
}

/** A category in a form. */
export function CategoryField({
  options,
  value,
  error,
  onChange,
}: CategoryFieldProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const selectedOption = options.find(option => option.value === value);
  return (
    <PickerField
      label={t('fields.category')}
      value={selectedOption?.label ?? ''}
      leading={<View style={styles.tile}>{selectedOption?.leading}</View>}
      error={error}
      hasChevron
      onPress={sheet.open}
    >
      <OptionSheet
        {...sheet.props}
        title={t('fields.category')}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
    </PickerField>
  );
}

const styles = StyleSheet.create({
  // Gives the tile equal insets from the box's left, top and bottom edges.
  tile: { marginLeft: -6 },
});
