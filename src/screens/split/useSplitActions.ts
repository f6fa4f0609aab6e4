import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useToast } from '../../components/toast/ToastProvider';
import type { BillDraft } from '../../domain/draft/billDraft';
import { getUnassignedItems } from '../../domain/draft/draftStatus';
import {
  isPersonReferenced,
  removePerson,
  restorePerson,
  shareUnassignedItems,
  unassignItems,
} from '../../domain/draft/splitEdits';
import { useServices } from '../../services/ServicesContext';
import { selectActiveDraft } from '../../store/editor/editorSelectors';
import type { RootState } from '../../store/rootReducer';
import { type DraftEditor, useDraftEditor } from '../shared/useDraftEditor';
import { usePersonResolver } from '../shared/usePersonResolver';

export interface SplitActions {
  /** Applies a pure edit, with haptic feedback. */
  editSplit: DraftEditor;
  /** Offers Undo if the person had items or was the payer. */
  removePerson(personId: string): void;
  /** Offers Undo. */
  shareUnassignedItems(): void;
}

/** The result does not change with the draft, so memoized components can take it. */
export function useSplitActions(draftId: string): SplitActions {
  const { t } = useTranslation(['split', 'common']);
  const store = useStore<RootState>();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const editDraft = useDraftEditor(draftId);
  const resolvePerson = usePersonResolver();

  return useMemo(() => {
    const editSplit: DraftEditor = edit => {
      haptics.trigger('selection');
      editDraft(edit);
    };

    function offerUndo(
      message: string,
      undo: (draft: BillDraft) => BillDraft,
    ): void {
      showToast({
        message,
        // The bottom edge would cover the people panel.
        edge: 'top',
        action: {
          label: t('common:actions.undo'),
          onPress: () => editSplit(undo),
        },
      });
    }

    return {
      editSplit,
      removePerson(personId) {
        const previousDraft = selectActiveDraft(store.getState());
        editSplit(draft => removePerson(draft, personId));
        if (previousDraft && isPersonReferenced(previousDraft, personId)) {
          offerUndo(
            t('people.removed', { name: resolvePerson(personId).name }),
            draft => restorePerson(draft, previousDraft, personId),
          );
        }
      },
      shareUnassignedItems() {
        const previousDraft = selectActiveDraft(store.getState());
        const itemIds = previousDraft
          ? getUnassignedItems(previousDraft).map(item => item.id)
          : [];
        if (itemIds.length > 0) {
          editSplit(shareUnassignedItems);
          offerUndo(t('footer.shared', { count: itemIds.length }), draft =>
            unassignItems(draft, itemIds),
          );
        }
      },
    };
  }, [editDraft, haptics, resolvePerson, showToast, store, t]);
}
