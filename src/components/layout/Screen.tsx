import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/createStyleHook';

/** The root of every screen: the background, with content clear of the status bar. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: top }]}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
