import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {api, useGetAccountQuery} from './api';
import {OFFLINE_QUERIES} from './api/offlineQueries';
import {useSessionCleanup} from './hooks/useSessionCleanup';
import {useNotificationDisplay} from './notifications/useNotificationDisplay';
import {usePermissionSync} from './notifications/usePermissionSync';
import {useStorePickSchedule} from './notifications/useStorePickSchedule';
import {selectSessionToken} from './store/sessionSlice';

function useOfflineSubscriptions() {
  const dispatch = useDispatch();
  useEffect(() => {
    const subscriptions = OFFLINE_QUERIES.map(({endpointName, queryArgs}) =>
      dispatch(api.endpoints[endpointName].initiate(queryArgs)),
    );
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch]);
}

function SignedInSync() {
  useOfflineSubscriptions();
  usePermissionSync();
  useNotificationDisplay();
  useStorePickSchedule();
  return null;
}

/** Keeps the signed-in account's offline data and notifications current. Renders nothing. */
export function AccountSync() {
  const sessionToken = useSelector(selectSessionToken);
  const {currentData: account} = useGetAccountQuery(undefined, {
    skip: !sessionToken,
  });
  useSessionCleanup();
  return account?.isProfileComplete ? (
    <SignedInSync key={sessionToken} />
  ) : null;
}
