import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { ErrorScreen } from '../components/layout/ErrorScreen';
import { OverlayProvider } from '../components/layout/OverlayProvider';
import { Screen } from '../components/layout/Screen';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectLanguage } from '../store/preferences/preferenceSelectors';
import { loadActiveAccount } from '../store/session/sessionThunks';
import { startApp } from '../store/startApp';
import { useTheme } from '../theme/ThemeProvider';
import { AppNavigation } from './AppNavigation';

/** Starts the store, and replaces the splash screen once local data has been read. */
export function AppRoot(): ReactNode {
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const { splashScreen } = useServices();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.session.status);
  const language = useAppSelector(selectLanguage);

  useEffect(() => dispatch(startApp()), [dispatch]);

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  useEffect(() => {
    if (status !== 'loading') {
      splashScreen.hide();
    }
  }, [splashScreen, status]);

  return (
    <OverlayProvider>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {status === 'loading' && <Screen />}
      {status === 'failed' && (
        <ErrorScreen
          title={t('loadFailure.title')}
          message={t('loadFailure.message')}
          action={{
            label: t('actions.tryAgain'),
            onPress: () => dispatch(loadActiveAccount()),
          }}
        />
      )}
      {status === 'ready' && (
        <ErrorBoundary>
          <AppNavigation />
        </ErrorBoundary>
      )}
    </OverlayProvider>
  );
}
