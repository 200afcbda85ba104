import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import {useGetNotificationPreferencesQuery, useGetStoreQuery} from '../api';
import {useDevice} from '../device/DeviceContext';
import {useIsForeground} from '../hooks/useIsForeground';
import {selectNotificationPermission} from '../store/notificationPermissionSlice';
import {buildStorePickNotifications} from './storePickNotifications';

/**
 * Reschedules on each return to the foreground. That extends the schedule, and corrects it
 * after a change of time zone, since iOS stores a trigger as a local date and time.
 */
export function useStorePickSchedule() {
  const {notifications} = useDevice();
  const {isGranted} = useSelector(selectNotificationPermission);
  const {data: store} = useGetStoreQuery();
  const {data: preferences} = useGetNotificationPreferencesQuery();
  const canSchedule =
    useIsForeground() && Boolean(isGranted && store && preferences);
  const isEnabled =
    canSchedule && preferences.phone.store_picks && !store.needsTasteTest;

  useEffect(() => {
    if (canSchedule) {
      notifications.replaceSchedule(
        isEnabled ? buildStorePickNotifications() : [],
      );
    }
  }, [canSchedule, isEnabled, notifications]);
}
