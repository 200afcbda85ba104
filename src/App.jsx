import {StatusBar} from 'react-native';

import {AccountSync} from './AccountSync';
import {AppProviders} from './AppProviders';
import {BackgroundSync} from './BackgroundSync';
import {RootNavigator} from './navigation/RootNavigator';

export function App({device, store, persistor}) {
  return (
    <AppProviders device={device} store={store} persistor={persistor}>
      <StatusBar barStyle="dark-content" />
      <BackgroundSync persistor={persistor} />
      <AccountSync />
      <RootNavigator />
    </AppProviders>
  );
}
