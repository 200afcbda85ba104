import {createFakeDevice} from '../../dev/createFakeDevice';
import {urls} from '../../dev/scripts/addresses';
import {App} from '../../src/App';
import {renderWithStore} from './renderWithStore';

/** Renders the whole app, opened by the link `path` if given. See renderWithStore for `options`. */
export function renderApp({path, ...options} = {}) {
  const device = createFakeDevice({
    initialUrl: path && `tuppence://app/${path}`,
  });
  return renderWithStore(App, {device, ...options});
}

/** Like renderApp, but against the running API. */
export function renderLiveApp(options) {
  return renderApp({apiUrl: urls.api, ...options});
}
