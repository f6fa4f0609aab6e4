import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { SaveFooter } from '../../components/sheets/SaveFooter';
import type { SheetVisibilityProps } from '../../components/sheets/Sheet';
import { useAsyncAction } from '../../components/useAsyncAction';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import {
  parsePersonName,
  type PersonNameResult,
} from '../../domain/personName';
import type { Person } from '../../domain/records/person';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFriends } from '../../store/people/peopleSelectors';
import { createFriend, renameFriend } from '../../store/people/peopleThunks';

type NameFailure = Exclude<PersonNameResult, { ok: true }>;

interface FriendNameSheetProps extends SheetVisibilityProps {
  /** The friend to rename. Without one, the sheet adds a friend. */
  friend?: Person;
}

export function FriendNameSheet({
  friend,
  ...sheetProps
}: FriendNameSheetProps): ReactNode {
  const { t } = useTranslation(['friends', 'common']);
  const dispatch = useAppDispatch();
  const friends = useAppSelector(selectFriends);
  const inputRef = useRef<TextInput>(null);
  const initialText = friend?.name ?? '';
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function formatError(failure: NameFailure): string {
    switch (failure.reason) {
      case 'empty':
        return t('common:errors.nameRequired');
      case 'tooLong':
        return t('common:errors.tooLong', { maximum: MAX_NAME_LENGTH });
      case 'duplicate':
        return t(
          failure.friend.archived ? 'name.archivedDuplicate' : 'name.duplicate',
          {
            name: failure.friend.name,
          },
        );
    }
  }

  const save = useAsyncAction(async () => {
    const result = parsePersonName(
      text,
      friends.filter(({ id }) => id !== friend?.id),
    );
    if (!result.ok) {
      setError(formatError(result));
      return;
    }
    await (friend
      ? dispatch(renameFriend(friend, result.name))
      : dispatch(createFriend(result.name)));
    sheetProps.onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t(friend ? 'menu.rename' : 'add')}
      isDirty={text.trim() !== initialText}
      initialFocusRef={inputRef}
      footer={<SaveFooter save={save} />}
    >
      <TextField
        ref={inputRef}
        label={t('common:fields.name')}
        value={text}
        error={error}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={nextText => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={() => save.run()}
      />
    </FormSheet>
  );
}
