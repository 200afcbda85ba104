import {createFakeDevice} from '../createFakeDevice';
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
    clipboard: {copyText: text => navigator.clipboard.writeText(text)},
    links: {
      ...device.links,
      openUrl: async url => window.open(url, '_blank', 'noopener'),
    },
    WebView: FakeWebView,
  };
}
