import './theme/global.css';

import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import {ErrorBoundary} from 'react-error-boundary';
import {Provider} from 'react-redux';
import {BrowserRouter} from 'react-router';
import {PersistGate} from 'redux-persist/integration/react';

import {ErrorState} from './components/ErrorState';
import {ToastProvider} from './components/Toast';
import faviconUrl from './favicon.svg';
import {ConsoleRoutes} from './shell/ConsoleRoutes';
import {createConsoleStore} from './store/createConsoleStore';
import {applyTheme} from './theme/applyTheme';

/** `signInFooter` is shown under the sign-in form. */
export function renderConsole({apiUrl, signInFooter}) {
  const {store, persistor} = createConsoleStore(apiUrl);
  applyTheme();
  createRoot(document.getElementById('root')).render(
    <StrictMode>
      <link rel="icon" href={faviconUrl} />
      <ErrorBoundary
        fallback={<ErrorState onRetry={() => window.location.reload()} />}>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <BrowserRouter>
              <ToastProvider>
                <ConsoleRoutes signInFooter={signInFooter} />
              </ToastProvider>
            </BrowserRouter>
          </PersistGate>
        </Provider>
      </ErrorBoundary>
    </StrictMode>,
  );
}
