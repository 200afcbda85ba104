import {getStateFromPath} from '@react-navigation/native';

import {routesByStage} from './routes';
import {tabs} from './tabs';

/** A file that another app shared with this one. */
const SHARED_FILE_PATTERN = /^(content|file):\/\//;

const linkConfig = {
  screens: Object.fromEntries(
    [...tabs, ...routesByStage.signedIn]
      .filter(route => route.path)
      .map(route => [route.name, route.path]),
  ),
};

/** Banks return their response in the fragment, which React Navigation does not parse. */
function moveFragmentToQuery(path) {
  const [pathAndQuery] = path.split('#');
  return path.replace('#', pathAndQuery.includes('?') ? '&' : '?');
}

/** Returns the `{name, params}` of the root stack's route that `url` opens, or null. */
export function parseLink(url, prefixes) {
  if (SHARED_FILE_PATTERN.test(url)) {
    // An object, which a link's query string cannot imitate.
    return {name: 'AddBill', params: {sharedFile: {url}}};
  }
  const prefix = prefixes.find(candidate => url.startsWith(candidate));
  const route =
    prefix &&
    getStateFromPath(moveFragmentToQuery(url.slice(prefix.length)), linkConfig)
      ?.routes[0];
  if (!route) {
    return null;
  }
  const {name, params} = route;
  const isTab = tabs.some(tab => tab.name === name);
  return isTab
    ? {name: 'Tabs', params: {screen: name, params}}
    : {name, params};
}
