import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { DiscardSheet } from '../../components/sheets/DiscardSheet';
import { useSheet } from '../../components/sheets/useSheet';
import type { StackNavigation } from '../../navigation/routes';

/** Asks before the screen is left with unsent input, by its header, Android's back or the iOS swipe. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const sheet = useSheet<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) => {
    Keyboard.dismiss();
    sheet.open(data.action);
  });
  return (
    <DiscardSheet
      {...sheet.props}
      onConfirm={() => {
        sheet.close();
        if (sheet.data !== undefined) {
          navigation.dispatch(sheet.data);
        }
      }}
    />
  );
}
