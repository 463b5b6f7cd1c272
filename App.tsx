// Imports are evaluated on first use, but i18next must be ready before the first render.
import './src/locales/i18n';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { UiProvider } from './src/components/common/UiProvider';
import { FONT_ASSETS } from './src/constants/fonts';
import { useConnectionMonitor } from './src/hooks/useConnectionMonitor';
import { useLanguagePreference } from './src/hooks/useLanguagePreference';
import { useAppSelector } from './src/hooks/useStore';
import { AppNavigator } from './src/navigation/AppNavigator';
import { StorageWarning } from './src/navigation/StorageWarning';
import { selectIsRestored } from './src/redux/slices/session';
import { startSession } from './src/redux/sessionLifecycle';
import { createStore } from './src/redux/store';
import { installSetup } from './src/services/setup';
import type { AppSetup } from './src/types/setup';

function AppContent({ Overlay }: Pick<AppSetup, 'Overlay'>) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestored = useAppSelector(selectIsRestored);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useLanguagePreference();
  useConnectionMonitor();
  // Not the navigator's onReady, which never fires if its first render throws.
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <UiProvider>
      <StatusBar style="light" />
      <ErrorBoundary>
        <AppNavigator />
      </ErrorBoundary>
      <StorageWarning />
      {Overlay && <Overlay />}
    </UiProvider>
  );
}

export function createApp(setup: AppSetup) {
  installSetup(setup);
  void SplashScreen.preventAutoHideAsync();
  const store = createStore();
  void store.dispatch(startSession());
  return function App() {
    return (
      <Provider store={store}>
        <AppContent Overlay={setup.Overlay} />
      </Provider>
    );
  };
}
