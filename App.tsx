import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {
  ConfirmDialog,
  ConfirmProvider,
} from './src/components/overlay/ConfirmProvider';
import {OverlayProvider} from './src/components/overlay/Overlay';
import {ToastHost} from './src/components/overlay/toasts';
import {AppThemeProvider} from './src/context/AppThemeProvider';
import {FormatProvider} from './src/context/FormatProvider';
import {ServiceProvider} from './src/context/ServiceProvider';
import {TodayProvider} from './src/context/TodayProvider';
import {useForegroundEffect} from './src/context/useForegroundEffect';
import {createI18n} from './src/i18n/createI18n';
import {AppNavigator} from './src/navigation/AppNavigator';
import type {Dependencies} from './src/ports/dependencies';
import {RootErrorBoundary} from './src/screens/recovery/RootErrorBoundary';
import {deleteExpiredDirectories} from './src/services/temporaryFiles';
import {createAppStore} from './src/store/store';

interface AppProps {
  dependencies: Dependencies;
}

/** Everything that needs the database. */
function AppContent({dependencies}: AppProps) {
  return (
    <ServiceProvider dependencies={dependencies}>
      <FormatProvider>
        <TodayProvider>
          <ConfirmProvider>
            <OverlayProvider>
              <AppNavigator />
              <ConfirmDialog />
            </OverlayProvider>
          </ConfirmProvider>
        </TodayProvider>
      </FormatProvider>
    </ServiceProvider>
  );
}

export function App({dependencies}: AppProps) {
  const [store] = useState(createAppStore);
  const [i18n] = useState(() => createI18n(dependencies.locale));

  useForegroundEffect(() => {
    // After a failure, the next return to the foreground tries again.
    deleteExpiredDirectories(dependencies).catch(() => undefined);
  });

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <AppThemeProvider>
              <RootErrorBoundary dependencies={dependencies}>
                <AppContent dependencies={dependencies} />
              </RootErrorBoundary>
              <ToastHost />
            </AppThemeProvider>
          </I18nextProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
