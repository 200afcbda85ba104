import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Provider as StoreProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';

import {api} from './api';
import {ErrorState} from './components/ErrorState';
import {ToastProvider} from './components/Toast';
import {DeviceContext} from './device/DeviceContext';
import {colors} from './theme';

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.background,
    border: colors.divider,
    primary: colors.primary,
  },
};

function CrashFallback({resetErrorBoundary}) {
  return (
    <ErrorState title="Sorry, that went wrong" onRetry={resetErrorBoundary} />
  );
}

/** Expects a safe-area provider above it, from the entry point. */
export function AppProviders({device, store, persistor, children}) {
  // A crash may come from cached data, which would crash every retry too.
  function clearCache() {
    store.dispatch(api.util.resetApiState());
  }

  return (
    <GestureHandlerRootView>
      <ErrorBoundary FallbackComponent={CrashFallback} onReset={clearCache}>
        <DeviceContext value={device}>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <KeyboardProvider>
                <NavigationContainer
                  theme={navigationTheme}
                  documentTitle={{enabled: false}}>
                  <ToastProvider>
                    <BottomSheetModalProvider>
                      {children}
                    </BottomSheetModalProvider>
                  </ToastProvider>
                </NavigationContainer>
              </KeyboardProvider>
            </PersistGate>
          </StoreProvider>
        </DeviceContext>
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}
