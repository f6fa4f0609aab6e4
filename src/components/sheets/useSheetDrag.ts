import { useRef } from 'react';
import {
  type GestureResponderEvent,
  useWindowDimensions,
  type ViewProps,
} from 'react-native';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../theme/metrics';
import { useAnimatedNumber } from '../useAnimatedNumber';

const CLOSE_DISTANCE = 64;

interface SheetDrag {
  /** How far the sheet is below its resting position. */
  offset: SharedValue<number>;
  dragHandlers: ViewProps;
}

/** Slides a sheet in and out, and calls `onClose` when it is dragged down past `CLOSE_DISTANCE`. */
export function useSheetDrag(
  isClosing: boolean,
  onClose: () => void,
): SheetDrag {
  const hiddenOffset = useWindowDimensions().height / 2;
  const offset = useAnimatedNumber(isClosing ? hiddenOffset : 0, hiddenOffset);
  const startY = useRef(0);

  function getDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - startY.current);
  }

  function resetOffset(): void {
    offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      startY.current = nativeEvent.pageY;
    },
    onResponderMove: event => offset.set(getDistance(event)),
    onResponderRelease: event => {
      // `onClose` may keep the sheet open, to ask about unsaved text.
      resetOffset();
      if (getDistance(event) > CLOSE_DISTANCE) {
        onClose();
      }
    },
    onResponderTerminate: resetOffset,
  };
  return { offset, dragHandlers };
}
