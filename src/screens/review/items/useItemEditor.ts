import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../../components/sheets/useSheet';
import { useToast } from '../../../components/toast/ToastProvider';
import type { DraftItem } from '../../../domain/draft/billDraft';
import { createEmptyItem } from '../../../domain/draft/createDraft';
import { isItemEmpty } from '../../../domain/draft/draftStatus';
import {
  finishItemEdit,
  removeItem,
  upsertItem,
} from '../../../domain/draft/itemEdits';
import { useItemNameFormatter } from '../../shared/useItemNameFormatter';
import type { DraftForm } from '../useDraftForm';

/** What the footer holds above its button, with margins. Deleting an item of a receipt makes the banner appear. */
const TOTAL_ROW_HEIGHT = 36;
const MISMATCH_BANNER_HEIGHT = 80;

export interface ItemEditor {
  /** Undefined until the editor first opens. A new item joins the draft at its first change. */
  item: DraftItem | undefined;
  isNew: boolean;
  isVisible: boolean;
  /** Stable across renders, as `openNewItem` is. */
  openItem(item: DraftItem): void;
  openNewItem(): void;
  finishItem(item: DraftItem): void;
  /** Closes the editor and offers Undo. */
  deleteItem(item: DraftItem): void;
  close(): void;
}

/** Holds which item the editor sheet displays. */
export function useItemEditor({ draft, editDraft }: DraftForm): ItemEditor {
  const { t } = useTranslation(['review', 'common']);
  const formatItemName = useItemNameFormatter();
  const { showToast, hideToast } = useToast();
  const { data, props, open, close } = useSheet<{
    item: DraftItem;
    isNew: boolean;
  }>();
  const openItem = useCallback(
    (item: DraftItem) => open({ item, isNew: false }),
    [open],
  );

  // Undo ends with this screen's focus: Split can remove a person to whom the item was assigned.
  useFocusEffect(useCallback(() => hideToast, [hideToast]));

  const openNewItem = useCallback(() => {
    // The new item can reach the item limit, after which Undo would be refused.
    hideToast();
    open({ item: createEmptyItem(), isNew: true });
  }, [hideToast, open]);

  function deleteItem(item: DraftItem): void {
    const index = draft.items.indexOf(item);
    editDraft(current => removeItem(current, item.id));
    close();
    if (isItemEmpty(item)) {
      return;
    }
    showToast({
      message: t('items.deleted', { name: formatItemName(item, index) }),
      bottomOffset:
        TOTAL_ROW_HEIGHT +
        (draft.printedTotalText === '' ? 0 : MISMATCH_BANNER_HEIGHT),
      action: {
        label: t('common:actions.undo'),
        onPress: () => editDraft(current => upsertItem(current, item, index)),
      },
    });
  }

  return {
    item: draft.items.find(({ id }) => id === data?.item.id) ?? data?.item,
    isNew: data?.isNew ?? false,
    isVisible: props.isVisible,
    openItem,
    openNewItem,
    finishItem: ({ id }) => editDraft(current => finishItemEdit(current, id)),
    deleteItem,
    close,
  };
}
