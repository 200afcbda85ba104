import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {useServerConnection} from './api/useServerConnection';
import {useDevice} from './device/DeviceContext';
import {useAnnouncement} from './hooks/useAnnouncement';
import {useIsForeground} from './hooks/useIsForeground';
import {useIsOffline} from './hooks/useIsOffline';
import {useMessageQueueFlush} from './hooks/useMessageQueueFlush';
import {networkChanged} from './store/connectivitySlice';

/** Keeps the store in step with the network and the server. Renders nothing. */
export function BackgroundSync() {
  const dispatch = useDispatch();
  const {network} = useDevice();
  const isOffline = useIsOffline();

  useEffect(
    () => network.subscribe(hasNetwork => dispatch(networkChanged(hasNetwork))),
    [dispatch, network],
  );
  useServerConnection(useIsForeground());
  useMessageQueueFlush();
  useAnnouncement(isOffline && 'You’re offline');

  return null;
}
