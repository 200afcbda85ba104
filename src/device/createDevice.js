import {WebView} from 'react-native-webview';

import {camera} from './camera';
import {clipboard} from './clipboard';
import {filePicker} from './filePicker';
import {fileSharing} from './fileSharing';
import {haptics} from './haptics';
import {createLinks} from './links';
import {localFiles} from './localFiles';
import {createNetwork} from './network';
import {createNotifications} from './notifications';

/** Returns the phone's adapters. Only the entry point imports this module. */
export function createDevice({apiUrl, linkPrefixes}) {
  return {
    camera,
    clipboard,
    filePicker,
    fileSharing,
    haptics,
    links: createLinks(linkPrefixes),
    localFiles,
    network: createNetwork(apiUrl),
    notifications: createNotifications(),
    WebView,
  };
}
