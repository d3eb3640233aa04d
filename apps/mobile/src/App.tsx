import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { usePhoneLanguage } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/crash/CrashScreen';
import { ServicesContext } from './services/ServicesContext';
import type { AppServices } from './services/types';
import { createAppStore } from './store/store';

export function App({ services }: { services: AppServices }) {
  const [{ store, persistor }] = useState(() => createAppStore(services));
  usePhoneLanguage();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <ServicesContext value={services}>
              <StoreProvider store={store}>
                <PersistGate persistor={persistor}>
                  <RootNavigator />
                </PersistGate>
              </StoreProvider>
            </ServicesContext>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
