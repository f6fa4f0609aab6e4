import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { DiscardSheet } from '../../components/sheets/DiscardSheet';
import { useAfterHidden } from '../../components/sheets/useAfterHidden';
import { useSheet } from '../../components/sheets/useSheet';
import type { StackNavigation } from '../../navigation/routes';

/** Asks before the screen is left with unsent input, by its header, Android's back or the iOS swipe. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const sheet = useSheet<NavigationAction>();
  const { runAfterHidden, onHidden } = useAfterHidden();

  usePreventRemove(isDirty, ({ data }) => {
    // A pressed notification can remove this screen while Sign-in covers it.
    if (!navigation.isFocused()) {
      navigation.popTo('Feedback');
    }
    Keyboard.dismiss();
    sheet.open(data.action);
  });

  function leaveScreen(): void {
    if (sheet.data !== undefined) {
      navigation.dispatch(sheet.data);
    }
  }

  return (
    <DiscardSheet
      {...sheet.props}
      onHidden={onHidden}
      onConfirm={() => {
        sheet.close();
        runAfterHidden(leaveScreen);
      }}
    />
  );
}
