import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Keeps a screen that displays the camera or a photo dark under either system setting. */
export function DarkScreenLayout({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </ThemeProvider>
  );
}
