import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry, Platform} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createDevice} from './src/device/createDevice';
import {createAppStore} from './src/store/createAppStore';

const developmentHost = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
const apiUrl = __DEV__
  ? `http://${developmentHost}:8000`
  : process.env.TUPPENCE_API_URL;

const device = createDevice({apiUrl});
const {store, persistor} = createAppStore({
  apiUrl,
  storage: createAsyncStorage('tuppence'),
});

function Root() {
  return (
    <SafeAreaProvider>
      <App device={device} store={store} persistor={persistor} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
