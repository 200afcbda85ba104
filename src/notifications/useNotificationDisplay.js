import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {api, flattenPages, useListNotificationsPagesQuery} from '../api';
import {useDevice} from '../device/DeviceContext';
import {selectNotificationPermission} from '../store/notificationPermissionSlice';

/** Displays new notifications. The server lets each be claimed once, so none repeats. */
export function useNotificationDisplay() {
  const dispatch = useDispatch();
  const {notifications} = useDevice();
  const {isGranted} = useSelector(selectNotificationPermission);
  const {currentData, fulfilledTimeStamp} = useListNotificationsPagesQuery({});
  const hasClaimable = flattenPages(currentData).some(item => item.isClaimable);

  // `fulfilledTimeStamp` repeats the check after each refetch, which also retries a failure.
  useEffect(() => {
    if (isGranted && hasClaimable) {
      dispatch(
        api.endpoints.claimNotifications.initiate(undefined, {track: false}),
      ).then(({data = []}) =>
        data.forEach(item => notifications.displayNotification(item)),
      );
    }
  }, [dispatch, fulfilledTimeStamp, hasClaimable, isGranted, notifications]);
}
