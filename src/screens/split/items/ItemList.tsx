import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  FOOTER_OVERLAP,
  useListPadding,
} from '../../../components/layout/insets';
import {
  type BillDraft,
  type DraftItem,
  getItemId,
} from '../../../domain/draft/billDraft';
import { ItemCard } from './ItemCard';

interface ItemListProps {
  draft: BillDraft;
  /** Null while there is nobody to choose between. */
  selectedIndex: number | null;
  header: ReactElement;
  onSelect(index: number): void;
  onOpenPortions(): void;
}

export function ItemList({
  draft: { items, currency, personIds },
  selectedIndex,
  header,
  onSelect,
  onOpenPortions,
}: ItemListProps): ReactNode {
  const listRef = useRef<FlashListRef<DraftItem>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // Shrinks when the people panel grows, which can cover the selected item.
  const [visibleHeight, setVisibleHeight] = useState(0);
  const padding = useListPadding('footer');
  const personCount = personIds.length;

  useEffect(() => {
    const isLaidOut = isLoaded && visibleHeight > 0;
    if (isLaidOut && listRef.current && selectedIndex !== null) {
      revealItem(listRef.current, selectedIndex, visibleHeight);
    }
  }, [isLoaded, selectedIndex, visibleHeight]);

  // `onLayout` would be too early: `scrollToIndex` clamps to the height that the list has measured.
  const updateVisibleHeight = useCallback(() => {
    if (listRef.current) {
      setVisibleHeight(listRef.current.getWindowSize().height - FOOTER_OVERLAP);
    }
  }, []);

  const renderItem = useCallback<ListRenderItem<DraftItem>>(
    ({ item, index }) => (
      <ItemCard
        item={item}
        index={index}
        currency={currency}
        personCount={personCount}
        isSelected={index === selectedIndex}
        onSelect={onSelect}
        onOpenPortions={onOpenPortions}
      />
    ),
    [currency, onOpenPortions, onSelect, personCount, selectedIndex],
  );
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemId}
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      onLoad={() => setIsLoaded(true)}
      onCommitLayoutEffect={updateVisibleHeight}
    />
  );
}

/** Centres the item only if part of it is out of view, so that a tap does not move the list. */
function revealItem(
  list: FlashListRef<DraftItem>,
  index: number,
  visibleHeight: number,
): void {
  const layout = list.getLayout(index);
  if (layout === undefined) {
    return;
  }
  const top =
    list.getFirstItemOffset() + layout.y - list.getAbsoluteLastScrollOffset();
  if (top < 0 || top + layout.height > visibleHeight) {
    // `viewPosition` would also count the part of the list under the footer.
    const viewOffset = -Math.max(0, visibleHeight - layout.height) / 2;
    list.scrollToIndex({ index, animated: true, viewOffset });
  }
}
