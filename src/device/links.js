import {Linking} from 'react-native';

/** `prefixes` are the beginnings of the URLs that name a screen of this app. */
export function createLinks(prefixes) {
  return {
    prefixes,
    getInitialUrl: () => Linking.getInitialURL(),
    openUrl: url => Linking.openURL(url),
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
