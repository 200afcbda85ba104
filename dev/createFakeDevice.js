import {View} from 'react-native';

import {createFakeCamera} from './createFakeCamera';
import {createFakeFilePicker} from './createFakeFilePicker';
import {createFakeNotifications} from './createFakeNotifications';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * An in-memory equivalent of src/device/createDevice.js, for tests and the preview.
 * Each adapter adds `simulate…` functions and records what the app asked of it.
 */
export function createFakeDevice({
  linkPrefix = 'tuppence://app/',
  initialUrl = null,
} = {}) {
  const linkEmitter = createEmitter();
  const networkEmitter = createEmitter();
  const copiedTexts = [];
  const openedUrls = [];
  let hasNetwork = true;

  const fileSharing = {
    downloads: [],
    responseStatus: 200,
    async shareDownload(download) {
      fileSharing.downloads.push(download);
      return fileSharing.responseStatus;
    },
  };

  const haptics = {
    impactCount: 0,
    playLightImpact() {
      haptics.impactCount += 1;
    },
  };

  const localFiles = {
    deletionCount: 0,
    async deleteAll() {
      localFiles.deletionCount += 1;
    },
  };
  return {
    camera: createFakeCamera(),
    clipboard: {copiedTexts, copyText: text => copiedTexts.push(text)},
    filePicker: createFakeFilePicker(),
    fileSharing,
    haptics,
    links: {
      prefixes: [linkPrefix],
      openedUrls,
      getInitialUrl: async () => initialUrl,
      openUrl: async url => openedUrls.push(url),
      subscribe: linkEmitter.subscribe,
      simulateLink: path => linkEmitter.emit(linkPrefix + path),
      simulateShare: fileUrl => linkEmitter.emit(fileUrl),
    },
    localFiles,
    network: {
      subscribe(listener) {
        listener(hasNetwork);
        return networkEmitter.subscribe(listener);
      },
      simulateConnection(isConnected) {
        hasNetwork = isConnected;
        networkEmitter.emit(isConnected);
      },
    },
    notifications: createFakeNotifications(),
    WebView: View,
  };
}
