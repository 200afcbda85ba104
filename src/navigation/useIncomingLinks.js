import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';

import {useDevice} from '../device/DeviceContext';
import {parseLink} from './parseLink';

function createLinkOpener(navigation, prefixes) {
  let pendingRoute = null;

  function canOpen(route) {
    return navigation.getRootState()?.routeNames.includes(route.name);
  }

  function openRoute({name, params}) {
    navigation.navigate(name, params, {pop: true});
  }

  function openPendingRoute() {
    const route = pendingRoute;
    if (route && canOpen(route)) {
      pendingRoute = null;
      openRoute(route);
    }
  }

  function openUrl(url) {
    const route = url && parseLink(url, prefixes);
    if (route && canOpen(route)) {
      openRoute(route);
    } else if (route) {
      pendingRoute = route;
    }
  }

  return {
    openPendingRoute,
    openUrl,
    openPath: path => openUrl(prefixes[0] + path),
  };
}

/**
 * Opens the screen of each link and pressed notification as soon as it exists, which may be
 * after sign-in. Returns `openPath(path)`, which does the same for a link path.
 */
export function useIncomingLinks() {
  const navigation = useContext(NavigationContainerRefContext);
  const {links, notifications} = useDevice();
  const [opener] = useState(() => createLinkOpener(navigation, links.prefixes));

  useEffect(() => {
    links.getInitialUrl().then(opener.openUrl);
    const unsubscribers = [
      links.subscribe(opener.openUrl),
      navigation.addListener('state', opener.openPendingRoute),
      notifications.subscribe(opener.openPath),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [links, navigation, notifications, opener]);

  return opener.openPath;
}
