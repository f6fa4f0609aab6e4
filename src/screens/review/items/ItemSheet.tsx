import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/sheets/Sheet';
import type { DraftItem } from '../../../domain/draft/billDraft';
import { isItemEmpty } from '../../../domain/draft/draftStatus';
import {
  canAddItem,
  findNextItem,
  upsertItem,
} from '../../../domain/draft/itemEdits';
import { MAX_ITEM_COUNT } from '../../../domain/limits';
import { MatchBadge } from '../footer/MatchBadge';
import type { DraftForm } from '../useDraftForm';
import { ItemFields } from './ItemFields';
import { RowCrop } from './RowCrop';
import type { ItemEditor } from './useItemEditor';

interface ItemSheetProps {
  form: DraftForm;
  editor: ItemEditor;
  item: DraftItem;
}

/** Writes each keystroke to the draft. Its fields stay mounted from item to item, so the keyboard stays open. */
export function ItemSheet({ form, editor, item }: ItemSheetProps): ReactNode {
  const { draft, editDraft } = form;
  const { t } = useTranslation(['review', 'common']);
  const nameRef = useRef<TextInput>(null);
  const lineTotalRef = useRef<TextInput>(null);
  const nextItem = findNextItem(draft, item);
  const isAtLimit = nextItem === undefined && !canAddItem(draft);
  const canAdvance =
    nextItem !== undefined || (!isAtLimit && !isItemEmpty(item));

  function finishAndClose(): void {
    editor.finishItem(item);
    editor.close();
  }

  function openNextItem(): void {
    editor.finishItem(item);
    if (nextItem === undefined) {
      editor.openNewItem();
      nameRef.current?.focus();
    } else {
      editor.openItem(nextItem);
      lineTotalRef.current?.focus();
    }
  }

  return (
    <Sheet
      isVisible={editor.isVisible}
      onClose={finishAndClose}
      initialFocusRef={editor.isNew ? nameRef : lineTotalRef}
      title={t(editor.isNew ? 'editor.newTitle' : 'editor.editTitle')}
      trailing={
        <>
          <MatchBadge form={form} />
          <IconButton
            icon={Trash}
            label={t('editor.delete')}
            variant="destructive"
            onPress={() => editor.deleteItem(item)}
          />
        </>
      }
      footer={
        <ButtonRow>
          <Button
            label={t(
              nextItem?.needsReview ? 'editor.nextToCheck' : 'editor.nextItem',
            )}
            variant="tonal"
            isDisabled={!canAdvance}
            onPress={openNextItem}
          />
          <Button label={t('common:actions.done')} onPress={finishAndClose} />
        </ButtonRow>
      }
    >
      {draft.photoKey !== null && item.boundingBox !== null && (
        <RowCrop
          photoKey={draft.photoKey}
          rotation={draft.photoRotation}
          boundingBox={item.boundingBox}
        />
      )}
      <ItemFields
        item={item}
        currency={draft.currency}
        nameRef={nameRef}
        lineTotalRef={lineTotalRef}
        onChange={edited => editDraft(current => upsertItem(current, edited))}
        onSubmit={canAdvance ? openNextItem : finishAndClose}
      />
      {isAtLimit && (
        <Banner message={t('items.limit', { maximum: MAX_ITEM_COUNT })} />
      )}
    </Sheet>
  );
}
