import {
  memo,
  type ReactNode,
  type RefObject,
  useLayoutEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Bill } from '../../../domain/records/bill';
import { BillRow } from '../../shared/BillRow';
import { SwipeDeleteButton } from './SwipeDeleteButton';

interface SwipeableBillRowProps {
  bill: Bill;
  /** The list's one open row, which closes when another is swiped. */
  openRowRef: RefObject<SwipeableMethods | null>;
  onDelete(bill: Bill): void;
}

/** A swipe reveals Delete. Screen readers get it as an action of the row instead. */
export const SwipeableBillRow = memo(function SwipeableBillRowContent({
  bill,
  openRowRef,
  onDelete,
}: SwipeableBillRowProps): ReactNode {
  const { t } = useTranslation();
  const rowRef = useRef<SwipeableMethods>(null);

  // The list recycles this component, and the next bill must not appear swiped.
  useLayoutEffect(() => {
    if (openRowRef.current === rowRef.current) {
      rowRef.current?.reset();
      // `reset` alone leaves the tap that closes the row enabled, which would swallow presses.
      rowRef.current?.close();
    }
  }, [bill.id, openRowRef]);

  function replaceOpenRow(): void {
    if (openRowRef.current !== rowRef.current) {
      openRowRef.current?.close();
      openRowRef.current = rowRef.current;
    }
  }

  function requestDeletion(): void {
    rowRef.current?.close();
    onDelete(bill);
  }

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      renderRightActions={(_progress, translation) => (
        <SwipeDeleteButton
          translation={translation}
          onPress={requestDeletion}
        />
      )}
      onSwipeableOpenStartDrag={replaceOpenRow}
    >
      <BillRow
        bill={bill}
        detail="backup"
        isYearHidden
        accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
        onAccessibilityAction={requestDeletion}
      />
    </Swipeable>
  );
});
