import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {App} from '../../src/App';
import {createAppStore} from '../../src/store/createAppStore';
import {sessionStarted} from '../../src/store/sessionSlice';
import {waitForRehydration} from '../waitForRehydration';
import {createBrowserDevice} from './createBrowserDevice';
import {createDemoSession} from './demoLogins';
import {simulateFontScale} from './simulateFontScale';

/** The workbench's frame and the screenshot script name their window "phone". */
const hasPhoneFrame = window.name === 'phone';
const insets = {
  top: hasPhoneFrame ? 47 : 0,
  bottom: hasPhoneFrame ? 24 : 0,
  left: 0,
  right: 0,
};

export async function createPreviewApp() {
  const initialUrl = new URL(window.location.href);
  // A phone does not open the same link again when the app restarts.
  window.top.history.replaceState(null, '', '/');
  window.history.replaceState(null, '', '/');

  const device = createBrowserDevice(initialUrl.href);
  const {store, persistor} = createAppStore({
    apiUrl: import.meta.env.URLS.api,
    storage: createAsyncStorage('tuppence'),
  });
  await waitForRehydration(persistor);

  // The Chromium tests control the app through this object.
  window.preview = {
    device,
    simulateFontScale,
    startSession: session => store.dispatch(sessionStarted(session)),
  };

  const loginName = initialUrl.searchParams.get('demo');
  if (loginName) {
    window.preview.startSession(await createDemoSession(loginName));
  }

  return (
    <SafeAreaInsetsContext value={insets}>
      <App device={device} store={store} persistor={persistor} />
      {hasPhoneFrame && (
        <div className="status-bar" style={{height: insets.top}} />
      )}
    </SafeAreaInsetsContext>
  );
}
