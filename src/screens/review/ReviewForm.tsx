import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { focusInput } from '../../components/fields/focusInput';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { Text } from '../../components/Text';
import type { BillDraft } from '../../domain/draft/billDraft';
import { suggestSplitMode } from '../../domain/draft/splitEdits';
import type { StackNavigation } from '../../navigation/routes';
import { selectIsEditingSavedBill } from '../../store/editor/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { WriteFailureBanner } from '../shared/WriteFailureBanner';
import { createFieldRefs } from './fieldRefs';
import { MismatchSheet } from './footer/MismatchSheet';
import { ReviewFooter } from './footer/ReviewFooter';
import { ItemSheet } from './items/ItemSheet';
import { useItemEditor } from './items/useItemEditor';
import { LeaveGuard } from './LeaveGuard';
import { ReviewList } from './ReviewList';
import { useDraftForm } from './useDraftForm';

export function ReviewForm({ draft }: { draft: BillDraft }): ReactNode {
  const { t } = useTranslation('review');
  const navigation = useNavigation<StackNavigation>();
  // The initial value, so that the title stays while the screen animates out.
  const [isSavedBill] = useState(useAppSelector(selectIsEditingSavedBill));
  const mode = isSavedBill ? 'edit' : draft.source;
  const form = useDraftForm(draft);
  // The list behind the item sheet renders after a keystroke instead of delaying it.
  const deferredForm = useDeferredValue(form);
  const editor = useItemEditor(form);
  const mismatchSheet = useSheet();
  const [fieldRefs] = useState(createFieldRefs);

  function openSplit(): void {
    Keyboard.dismiss();
    if (!isSavedBill) {
      form.editDraft(suggestSplitMode);
    }
    navigation.navigate('Split');
  }

  return (
    <Screen
      footer={
        <ReviewFooter
          form={form}
          onOpenItem={editor.openItem}
          onFocusField={name => focusInput(fieldRefs[name])}
          onOpenFixes={mismatchSheet.open}
          onContinue={openSplit}
        />
      }
    >
      <Header
        title={t(`titles.${mode}`)}
        onBack={mode === 'scan' ? navigation.goBack : undefined}
        onClose={mode === 'scan' ? undefined : navigation.goBack}
        trailing={
          <Text
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.2}
          >
            {t('step')}
          </Text>
        }
      />
      <WriteFailureBanner style={styles.writeFailure} />
      <ReviewList
        form={editor.isVisible ? deferredForm : form}
        fieldRefs={fieldRefs}
        onOpenItem={editor.openItem}
        onAddItem={editor.openNewItem}
      />
      {editor.item && (
        <ItemSheet form={form} editor={editor} item={editor.item} />
      )}
      <MismatchSheet
        {...mismatchSheet.props}
        form={form}
        onEditPrintedTotal={() => focusInput(fieldRefs.printedTotal)}
      />
      <LeaveGuard draftId={draft.id} isSavedBill={isSavedBill} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  writeFailure: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
