import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectApiUrl} from '../store/configSlice';
import {selectHasNetwork, selectIsOffline} from '../store/connectivitySlice';
import {selectSessionToken, sessionExpired} from '../store/sessionSlice';
import {api} from './generated/endpoints';
import {connectLiveUpdates} from './liveUpdates';

const PROBE_INTERVAL_MS = 3000;

/** Any request updates reachability; this is the cheapest. */
function probeServer() {
  return api.endpoints.getHealth.initiate(undefined, {
    forceRefetch: true,
    subscribe: false,
  });
}

/**
 * While `isActive`, applies live updates to the cache, refetches what was missed
 * on each reconnection, and probes an unreachable server until it answers.
 */
export function useServerConnection(isActive) {
  const dispatch = useDispatch();
  const apiUrl = useSelector(selectApiUrl);
  const token = useSelector(selectSessionToken);
  const hasNetwork = useSelector(selectHasNetwork);
  const isOffline = useSelector(selectIsOffline);

  useEffect(() => {
    if (!isActive || isOffline || !token) {
      return undefined;
    }
    return connectLiveUpdates({
      apiUrl,
      token,
      onReady: () => dispatch(api.internalActions.onOnline()),
      onChange: tags => dispatch(api.util.invalidateTags(tags)),
      onDrop: () => dispatch(probeServer()),
      onUnauthorized: () => dispatch(sessionExpired()),
    });
  }, [apiUrl, dispatch, isActive, isOffline, token]);

  useEffect(() => {
    if (!isActive || !isOffline || !hasNetwork) {
      return undefined;
    }
    dispatch(probeServer());
    const timer = setInterval(() => dispatch(probeServer()), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasNetwork, isActive, isOffline]);
}
