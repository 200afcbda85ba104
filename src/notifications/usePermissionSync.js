import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useDevice} from '../device/DeviceContext';
import {useIsForeground} from '../hooks/useIsForeground';
import {
  permissionChecked,
  requestNotificationPermission,
  selectNotificationPermission,
} from '../store/notificationPermissionSlice';

/** Requests permission when it is first needed, and detects a change made in system settings. */
export function usePermissionSync() {
  const dispatch = useDispatch();
  const {notifications} = useDevice();
  const isForeground = useIsForeground();
  const {isNeeded, wasRequested} = useSelector(selectNotificationPermission);

  useEffect(() => {
    if (isForeground) {
      notifications
        .hasPermission()
        .then(isGranted => dispatch(permissionChecked(isGranted)));
    }
  }, [dispatch, isForeground, notifications]);

  useEffect(() => {
    if (isForeground && isNeeded && !wasRequested) {
      dispatch(requestNotificationPermission(notifications));
    }
  }, [dispatch, isForeground, isNeeded, notifications, wasRequested]);
}
