import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n } from './i18n/createI18n';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactNode {
  const [i18n] = useState(() => createI18n(services.locale.getLanguage()));
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <AppNavigation />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
