import {createFakeCamera} from '../createFakeCamera';
import {createFakeDevice} from '../createFakeDevice';
import samplePhotoUrl from '../samples/january-bill.jpg';
import {browserFilePicker, fetchFile} from './browserFilePicker';
import {browserFileSharing} from './browserFileSharing';
import {FakeWebView} from './FakeWebView';

/** The fake device, connected to the browser wherever it has an equivalent. */
export function createBrowserDevice(initialUrl) {
  const device = createFakeDevice({
    linkPrefix: `${window.location.origin}/`,
    initialUrl,
  });
  window.addEventListener('online', () =>
    device.network.simulateConnection(true),
  );
  window.addEventListener('offline', () =>
    device.network.simulateConnection(false),
  );

  return {
    ...device,
    camera: createFakeCamera({
      sceneUri: samplePhotoUrl,
      capturePhoto: name => fetchFile(samplePhotoUrl, name),
    }),
    clipboard: {copyText: text => navigator.clipboard.writeText(text)},
    filePicker: browserFilePicker,
    fileSharing: browserFileSharing,
    links: {
      ...device.links,
      openUrl: async url => window.open(url, '_blank', 'noopener'),
    },
    WebView: FakeWebView,
  };
}
