import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../../components/fields/TextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { SaveFooter } from '../../../components/sheets/SaveFooter';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { parseName } from '../../../domain/name';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPreferences } from '../../../store/preferences/preferenceSelectors';
import { savePreferences } from '../../../store/preferences/preferenceThunks';

export function DisplayNameSheet(sheetProps: SheetVisibilityProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const { displayName } = useAppSelector(selectPreferences);
  const [text, setText] = useState(displayName);
  const result = parseName(text);
  const isTooLong = !result.ok && result.reason === 'tooLong';

  const save = useAsyncAction(async () => {
    if (!isTooLong) {
      // The name is optional, so an empty field clears it.
      await dispatch(
        savePreferences({ displayName: result.ok ? result.name : '' }),
      );
      sheetProps.onClose();
    }
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('profile.displayName')}
      isDirty={text.trim() !== displayName}
      initialFocusRef={inputRef}
      footer={<SaveFooter save={save} />}
    >
      <TextField
        ref={inputRef}
        label={t('common:fields.name')}
        value={text}
        error={
          isTooLong
            ? t('common:errors.tooLong', { maximum: MAX_NAME_LENGTH })
            : null
        }
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => save.run()}
      />
    </FormSheet>
  );
}
