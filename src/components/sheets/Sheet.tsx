import {
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useRef,
} from 'react';
import { Keyboard, Modal, type TextInput } from 'react-native';
import { focusInput } from '../fields/focusInput';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import {
  SheetQueueContext,
  useSheetQueue,
  useSheetQueueEntry,
  useSheetQueueState,
} from './sheetQueue';

export interface SheetVisibilityProps {
  isVisible: boolean;
  /** Called when the user asks to close: by the backdrop, a downward drag or Android's back. */
  onClose(): void;
  /** Called once the sheet has left the screen. iOS cannot present a system dialog earlier. */
  onHidden?(): void;
}

export interface SheetProps
  extends SheetVisibilityProps, Omit<SheetPanelProps, 'isClosing'> {
  /** The field to focus once presented. On Android `autoFocus` is too early to open the keyboard. */
  initialFocusRef?: RefObject<TextInput | null>;
}

/**
 * A modal bottom sheet, whose `children` are mounted only while it is on screen.
 * A sheet among those children opens over it; any other waits until it has closed.
 */
export function Sheet({
  isVisible,
  initialFocusRef,
  onHidden,
  ...panelProps
}: SheetProps): ReactNode {
  const sheetId = useId();
  const queue = useSheetQueue();
  const isOpen = isVisible && queue.isLayerOpen;
  const innerQueue = useSheetQueueState(isOpen);
  useSheetQueueEntry(sheetId, isOpen);

  // The closing animation displays the last open content, as the caller's data may be gone.
  const lastOpenProps = useRef(panelProps);
  useLayoutEffect(() => {
    if (isOpen) {
      lastOpenProps.current = panelProps;
    }
  });

  if (queue.sheetIds[0] !== sheetId) {
    return null;
  }
  return (
    <Modal
      visible={isOpen || innerQueue.sheetIds.length > 0}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => initialFocusRef && focusInput(initialFocusRef)}
      onRequestClose={() => panelProps.onClose()}
    >
      <PresenceTracker sheetId={sheetId} onHidden={onHidden} />
      <SheetQueueContext value={innerQueue}>
        <SheetPanel
          {...(isOpen ? panelProps : lastOpenProps.current)}
          isClosing={!isOpen}
        />
      </SheetQueueContext>
    </Modal>
  );
}

interface PresenceTrackerProps extends Pick<SheetProps, 'onHidden'> {
  sheetId: string;
}

/** `Modal` unmounts its children after its dismissal. Until then this keeps the sheet first in the queue. */
function PresenceTracker({ sheetId, onHidden }: PresenceTrackerProps): null {
  const reportHidden = useEffectEvent(() => onHidden?.());
  useSheetQueueEntry(sheetId, true);
  useEffect(() => {
    // A field behind the sheet would otherwise keep the focus.
    Keyboard.dismiss();
    return () => reportHidden();
  }, []);
  return null;
}
