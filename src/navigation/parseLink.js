import {getStateFromPath} from '@react-navigation/native';

import {routesByStage} from './routes';
import {tabs} from './tabs';

const linkConfig = {
  screens: Object.fromEntries(
    [...tabs, ...routesByStage.signedIn]
      .filter(route => route.path)
      .map(route => [route.name, route.path]),
  ),
};

/** Returns the `{name, params}` of the root stack's route that `url` opens, or null. */
export function parseLink(url, prefixes) {
  const prefix = prefixes.find(candidate => url.startsWith(candidate));
  const route =
    prefix && getStateFromPath(url.slice(prefix.length), linkConfig)?.routes[0];
  if (!route) {
    return null;
  }
  const {name, params} = route;
  const isTab = tabs.some(tab => tab.name === name);
  return isTab
    ? {name: 'Tabs', params: {screen: name, params}}
    : {name, params};
}
