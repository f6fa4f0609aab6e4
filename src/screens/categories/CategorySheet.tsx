import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { CategoryIcon } from '../../components/CategoryIcon';
import { TextField } from '../../components/fields/TextField';
import { IconButton } from '../../components/IconButton';
import { FormSheet } from '../../components/sheets/FormSheet';
import { SaveFooter } from '../../components/sheets/SaveFooter';
import type { SheetVisibilityProps } from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/useSheet';
import type { Category } from '../../domain/categories';
import { DeleteCategorySheet } from './DeleteCategorySheet';
import { IconPicker } from './IconPicker';
import { useCategoryForm } from './useCategoryForm';

interface CategorySheetProps extends SheetVisibilityProps {
  /** Null adds a category. */
  category: Category | null;
}

/** Adds a custom category, or edits or deletes one. */
export function CategorySheet({
  category,
  ...sheetProps
}: CategorySheetProps): ReactNode {
  const { t } = useTranslation(['categories', 'common']);
  const nameRef = useRef<TextInput>(null);
  const deleteSheet = useSheet();
  const form = useCategoryForm(category, sheetProps.onClose);
  return (
    <FormSheet
      {...sheetProps}
      title={t(category ? 'edit' : 'add')}
      isDirty={form.isDirty}
      initialFocusRef={category ? undefined : nameRef}
      trailing={
        category && (
          <IconButton
            icon={Trash}
            label={t('delete.label')}
            variant="destructive"
            onPress={deleteSheet.open}
          />
        )
      }
      footer={<SaveFooter save={form.save} />}
    >
      <TextField
        ref={nameRef}
        label={t('common:fields.name')}
        placeholder={t('namePlaceholder')}
        leading={<CategoryIcon category={form} size="inline" />}
        value={form.nameText}
        error={form.nameError}
        returnKeyType="done"
        onChangeText={form.changeName}
      />
      <IconPicker
        selectedIcon={form.icon}
        colorIndex={form.colorIndex}
        onChange={form.changeIcon}
      />
      {category && (
        <DeleteCategorySheet
          {...deleteSheet.props}
          category={category}
          onDeleted={sheetProps.onClose}
        />
      )}
    </FormSheet>
  );
}
