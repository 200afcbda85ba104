import {WebView} from 'react-native-webview';

import {clipboard} from './clipboard';
import {haptics} from './haptics';
import {createLinks} from './links';
import {createNetwork} from './network';

/** Returns the phone's adapters. Only the entry point imports this module. */
export function createDevice({apiUrl}) {
  return {
    clipboard,
    haptics,
    links: createLinks([`${apiUrl}/app/`, 'tuppence://app/']),
    network: createNetwork(apiUrl),
    WebView,
  };
}
