import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactNode {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <RootNavigator />
    </NavigationContainer>
  );
}
