import {AppRegistry} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createDevice} from './src/device/createDevice';
import {createStorage} from './src/device/storage';
import {createAppStore} from './src/store/createAppStore';

// babel.config.js inlines this variable, and requires it in a release bundle.
const apiUrl = process.env.TUPPENCE_API_URL || 'http://localhost:8000';
// Any app can claim a custom scheme, so a release accepts only the API's links.
const linkPrefixes = [
  `${apiUrl}/app/`,
  ...(__DEV__ ? ['tuppence://app/'] : []),
];

const device = createDevice({apiUrl, linkPrefixes});
const {store, persistor} = createAppStore({
  apiUrl,
  storage: createStorage(),
});

function Root() {
  return (
    <SafeAreaProvider>
      <App device={device} store={store} persistor={persistor} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
