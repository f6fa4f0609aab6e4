import Trash from 'lucide-react-native/icons/trash';
import {
  memo,
  type ReactNode,
  type RefObject,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Bill } from '../../../domain/records/bill';
import { createStyleHook } from '../../../theme/createStyleHook';
import { BillRow } from '../../shared/BillRow';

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
  const styles = useStyles();
  const rowRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  // The list recycles this component, and the next bill must not appear swiped.
  useLayoutEffect(() => {
    if (openRowRef.current === rowRef.current) {
      rowRef.current?.reset();
      // `reset` alone leaves the tap that closes the row enabled, which would swallow presses.
      rowRef.current?.close();
    }
  }, [bill.id, openRowRef]);

  function endSwipe(): void {
    setIsSwiping(false);
  }

  function startSwipe(): void {
    setIsSwiping(true);
    if (openRowRef.current !== rowRef.current) {
      openRowRef.current?.close();
      openRowRef.current = rowRef.current;
    }
  }

  function requestDeletion(): void {
    rowRef.current?.close();
    onDelete(bill);
  }

  function renderDeleteButton(): ReactNode {
    return (
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={requestDeletion}
        style={styles.deleteButton}
      >
        <Icon icon={Trash} color="onNegativeFill" />
        <Text
          variant="captionStrong"
          color="onNegativeFill"
          maxFontSizeMultiplier={1.3}
        >
          {t('actions.delete')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableOpen={endSwipe}
      onSwipeableClose={endSwipe}
      childrenContainerStyle={styles.row}
    >
      <BillRow
        bill={bill}
        detail="backup"
        accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
        onAccessibilityAction={requestDeletion}
        // The release that ends a swipe must not open the bill.
        onPress={isSwiping ? endSwipe : undefined}
      />
    </Swipeable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  deleteButton: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.negativeFill,
  },
}));
