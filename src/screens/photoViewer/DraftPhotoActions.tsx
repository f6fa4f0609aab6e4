import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheet } from '../../components/sheets/useSheet';
import { useAsyncAction } from '../../components/useAsyncAction';
import { setPhoto } from '../../domain/draft/setPhoto';
import { attachPhoto } from '../../store/editor/attachPhoto';
import { updateDraft } from '../../store/editor/editorThunks';
import { useAppDispatch } from '../../store/hooks';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { PhotoErrorBanner } from '../shared/PhotoErrorBanner';

interface DraftPhotoActionsProps {
  draftId: string;
  /** Called once the draft no longer has the displayed photo. */
  onChanged(): void;
}

/** Replaces or removes the photo of the active draft. */
export function DraftPhotoActions({
  draftId,
  onChanged,
}: DraftPhotoActionsProps): ReactNode {
  const { t } = useTranslation('review');
  const dispatch = useAppDispatch();
  const confirmation = useSheet();
  const replacement = useAsyncAction(async () => {
    if (await dispatch(attachPhoto(draftId))) {
      onChanged();
    }
  });

  function removePhoto(): void {
    dispatch(updateDraft(draft => setPhoto(draft, null)));
    onChanged();
  }

  return (
    <View style={styles.actions}>
      <PhotoErrorBanner
        error={replacement.error}
        onClose={replacement.clearError}
      />
      <ButtonRow>
        <Button
          label={t('photo.replace')}
          variant="tonal"
          icon={ImagePlus}
          isLoading={replacement.isPending}
          onPress={replacement.run}
        />
        <Button
          label={t('photo.remove')}
          variant="tonal"
          icon={Trash}
          isDisabled={replacement.isPending}
          onPress={confirmation.open}
        />
      </ButtonRow>
      <ConfirmSheet
        {...confirmation.props}
        title={t('photo.removeTitle')}
        message={t('photo.removeMessage')}
        confirmLabel={t('photo.remove')}
        onConfirm={confirmation.close}
        onComplete={removePhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
