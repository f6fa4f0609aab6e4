import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { createI18n } from './i18n/createI18n';
import { AppRoot } from './navigation/AppRoot';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { createStore } from './store/createStore';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createStore(services));
  const [i18n] = useState(() => createI18n(services.locale.getLanguage()));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ThemeProvider>
                  <AppRoot />
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
