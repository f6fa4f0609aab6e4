import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { AccountPrompts } from '../screens/account/prompts/AccountPrompts';
import { NotificationHandler } from '../screens/notifications/NotificationHandler';
import { useTheme } from '../theme/ThemeProvider';
import { RootNavigator } from './RootNavigator';
import type { StackParamList } from './routes';

export function AppNavigation(): ReactNode {
  const { scheme, colors } = useTheme();
  const navigation = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  // Prompts wait for the tabs, so that they never interrupt a scan, a bill or a form.
  const [isOnTabs, setIsOnTabs] = useState(true);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
      onStateChange={state => setIsOnTabs(state?.index === 0)}
    >
      <RootNavigator />
      {isReady && <NotificationHandler navigation={navigation} />}
      <AccountPrompts canOpen={isOnTabs} />
    </NavigationContainer>
  );
}
