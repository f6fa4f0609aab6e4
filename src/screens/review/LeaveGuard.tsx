import {
  type NavigationAction,
  useFocusEffect,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { DiscardSheet } from '../../components/sheets/DiscardSheet';
import { useAfterHidden } from '../../components/sheets/useAfterHidden';
import { useSheet } from '../../components/sheets/useSheet';
import type { StackNavigation } from '../../navigation/routes';
import {
  selectHasUnsavedEdits,
  selectIsDraftActive,
} from '../../store/editor/editorSelectors';
import { draftClosed } from '../../store/editor/editorSlice';
import { releaseDraft } from '../../store/editor/editorThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { KeepDraftSheet } from './KeepDraftSheet';

interface LeaveGuardProps {
  draftId: string;
  isSavedBill: boolean;
}

/**
 * Asks before the screen is left with edits, by its header, Android's back or
 * the iOS swipe, and releases the draft once the screen is gone.
 */
export function LeaveGuard({
  draftId,
  isSavedBill,
}: LeaveGuardProps): ReactNode {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useNavigation<StackNavigation>();
  const sheet = useSheet<NavigationAction>();
  const { runAfterHidden, onHidden } = useAfterHidden();
  const isActive = useAppSelector(state => selectIsDraftActive(state, draftId));
  const hasEdits = useAppSelector(state =>
    selectHasUnsavedEdits(state, draftId),
  );

  usePreventRemove(hasEdits, ({ data: { action } }) => {
    // Saving closes the draft and navigates before this component renders again.
    if (!selectIsDraftActive(store.getState(), draftId)) {
      navigation.dispatch(action);
      return;
    }
    if (!navigation.isFocused()) {
      navigation.popTo('Review');
    }
    Keyboard.dismiss();
    sheet.open(action);
  });

  useEffect(() => () => dispatch(releaseDraft(draftId)), [dispatch, draftId]);

  // A change of account also closes the draft, which leaves nothing to edit.
  useFocusEffect(
    useCallback(() => {
      if (!isActive) {
        navigation.goBack();
      }
    }, [isActive, navigation]),
  );

  function leaveScreen(draftOutcome: 'keep' | 'discard'): void {
    sheet.close();
    runAfterHidden(() => {
      if (sheet.data !== undefined && navigation.isFocused()) {
        navigation.dispatch(sheet.data);
      }
      if (draftOutcome === 'discard') {
        dispatch(draftClosed(draftId));
      }
    });
  }

  return isSavedBill ? (
    <DiscardSheet
      {...sheet.props}
      onHidden={onHidden}
      onConfirm={() => leaveScreen('discard')}
    />
  ) : (
    <KeepDraftSheet
      {...sheet.props}
      onHidden={onHidden}
      onKeep={() => leaveScreen('keep')}
      onDiscard={() => leaveScreen('discard')}
    />
  );
}
