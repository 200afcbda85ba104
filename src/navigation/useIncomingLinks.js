import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

import {useDevice} from '../device/DeviceContext';
import {parseLink} from './parseLink';

/** Opens each link's screen as soon as it exists, which may be after sign-in. */
export function useIncomingLinks() {
  const navigation = useContext(NavigationContainerRefContext);
  const {links} = useDevice();

  useEffect(() => {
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

    function handleUrl(url) {
      const route = url && parseLink(url, links.prefixes);
      if (route && canOpen(route)) {
        openRoute(route);
      } else if (route) {
        pendingRoute = route;
      }
    }

    links.getInitialUrl().then(handleUrl);
    const unsubscribeFromLinks = links.subscribe(handleUrl);
    const unsubscribeFromState = navigation.addListener(
      'state',
      openPendingRoute,
    );
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromState();
    };
  }, [links, navigation]);
}
