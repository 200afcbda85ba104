import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {useServerConnection} from './api/useServerConnection';
import {useDevice} from './device/DeviceContext';
import {useAnnouncement} from './hooks/useAnnouncement';
import {useIsForeground} from './hooks/useIsForeground';
import {useIsOffline} from './hooks/useIsOffline';
import {useMessageQueueFlush} from './hooks/useMessageQueueFlush';
import {networkChanged} from './store/connectivitySlice';

/** Synchronizes the store with the network, the server and storage. Renders nothing. */
export function BackgroundSync({persistor}) {
  const dispatch = useDispatch();
  const {network} = useDevice();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(
    () => network.subscribe(hasNetwork => dispatch(networkChanged(hasNetwork))),
    [dispatch, network],
  );
  // The system can end a background app before the next periodic write.
  useEffect(() => {
    if (!isForeground) {
      persistor.flush();
    }
  }, [isForeground, persistor]);
  useServerConnection(isForeground);
  useMessageQueueFlush();
  useAnnouncement(isOffline && 'You’re offline');

  return null;
}
