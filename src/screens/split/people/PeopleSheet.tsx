import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type TextInput } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/fields/FieldError';
import { SearchField } from '../../../components/fields/SearchField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { StatusMessage } from '../../../components/StatusMessage';
import { canAddPerson } from '../../../domain/draft/splitEdits';
import { MAX_NAME_LENGTH, MAX_PERSON_COUNT } from '../../../domain/limits';
import { SPACING } from '../../../theme/metrics';
import type { SplitActions } from '../useSplitActions';
import { PersonOptionRow } from './PersonOptionRow';
import { usePeoplePicker } from './usePeoplePicker';

interface PeopleSheetProps extends SheetVisibilityProps {
  personIds: readonly string[];
  actions: SplitActions;
}

/** Adds friends to the bill, creates them by name, and removes them. Each change applies at once. */
export const PeopleSheet = memo(function PeopleSheetContent({
  personIds,
  actions,
  ...sheetProps
}: PeopleSheetProps): ReactNode {
  const { t } = useTranslation(['split', 'common']);
  const searchRef = useRef<TextInput>(null);
  const picker = usePeoplePicker(personIds, actions);
  const { parsedName, pendingName, options } = picker;
  const nameError = parsedName.ok ? null : parsedName.reason;
  const emptyListKind = nameError === 'empty' ? 'empty' : 'new';
  const isAtLimit = !canAddPerson(personIds);
  return (
    <FormSheet
      {...sheetProps}
      title={t('people.title')}
      trailing={
        <Badge label={t('common:personCount', { count: personIds.length })} />
      }
      isFullHeight
      isDirty={nameError !== 'empty' && options.length === 0}
      // The keyboard opens at once only when there is nobody to choose.
      initialFocusRef={options.length === 0 ? searchRef : undefined}
      footer={
        pendingName === null && nameError !== 'tooLong' ? (
          <Button
            label={t('common:actions.done')}
            onPress={sheetProps.onClose}
          />
        ) : (
          <Button
            label={
              pendingName === null
                ? t('common:actions.add')
                : t('people.addName', { name: pendingName })
            }
            icon={UserPlus}
            isDisabled={isAtLimit || pendingName === null}
            onPress={picker.submitQuery}
          />
        )
      }
    >
      <SearchField
        ref={searchRef}
        label={t('people.search')}
        variant="inset"
        value={picker.query}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={picker.setQuery}
        onSubmitEditing={picker.submitQuery}
      />
      {nameError === 'tooLong' && (
        <FieldError
          message={t('common:errors.tooLong', { maximum: MAX_NAME_LENGTH })}
        />
      )}
      {picker.hasWriteFailed && (
        <Banner tone="negative" message={t('common:errors.saveFailed')} />
      )}
      {isAtLimit && (
        <Banner
          tone="warning"
          message={t('people.limit', { maximum: MAX_PERSON_COUNT })}
        />
      )}
      <FlatList
        data={options}
        keyExtractor={option => option.personId}
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <PersonOptionRow {...item} onToggle={picker.togglePerson} />
        )}
        ListEmptyComponent={
          nameError === 'tooLong' ? undefined : (
            <StatusMessage
              icon={UserPlus}
              title={t(`people.${emptyListKind}Title`)}
              message={t(`people.${emptyListKind}Message`)}
              style={styles.status}
            />
          )
        }
      />
    </FormSheet>
  );
});

const styles = StyleSheet.create({ status: { marginTop: SPACING.xxl } });
