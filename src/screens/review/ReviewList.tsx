import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { type DraftItem, getItemId } from '../../domain/draft/billDraft';
import { canAddItem } from '../../domain/draft/itemEdits';
import { ChargesCard } from './charges/ChargesCard';
import { DetailsCard } from './details/DetailsCard';
import type { FieldRefs } from './fieldRefs';
import { AddItemRow } from './items/AddItemRow';
import { ItemRow } from './items/ItemRow';
import { NoItemsCard } from './items/NoItemsCard';
import type { DraftForm } from './useDraftForm';

/** With anchoring, a first row that Undo restores would appear above the viewport. */
const SCROLL_ANCHORING = { disabled: true };

interface ReviewListProps {
  form: DraftForm;
  fieldRefs: FieldRefs;
  onOpenItem(item: DraftItem): void;
  onAddItem(): void;
}

/** The form's scrolling body: virtualised item rows between the details and the charges. */
export const ReviewList = memo(function ReviewListContent({
  form,
  fieldRefs,
  onOpenItem,
  onAddItem,
}: ReviewListProps): ReactNode {
  const { items, currency, source } = form.draft;
  const [isEmptyScan] = useState(source === 'scan' && items.length === 0);
  const renderItem = useCallback<ListRenderItem<DraftItem>>(
    ({ item, index }) => (
      <ItemRow
        item={item}
        index={index}
        currency={currency}
        onPress={onOpenItem}
      />
    ),
    [currency, onOpenItem],
  );
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemId}
      renderScrollComponent={ScreenScroll}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<DetailsCard form={form} fieldRefs={fieldRefs} />}
      ListFooterComponent={
        <>
          {items.length === 0 ? (
            <NoItemsCard
              form={form}
              isEmptyScan={isEmptyScan}
              onAddItem={onAddItem}
            />
          ) : (
            <AddItemRow
              isAtLimit={!canAddItem(form.draft)}
              onPress={onAddItem}
            />
          )}
          <ChargesCard form={form} fieldRefs={fieldRefs} />
        </>
      }
    />
  );
});

const styles = StyleSheet.create({ content: { gap: 0 } });
