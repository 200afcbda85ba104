import {useDispatch, useSelector} from 'react-redux';

import {Banner} from '../../components/Banner';
import {useDevice} from '../../device/DeviceContext';
import {
  requestNotificationPermission,
  selectNotificationPermission,
} from '../../store/notificationPermissionSlice';

export function PermissionBanner() {
  const dispatch = useDispatch();
  const {notifications} = useDevice();
  const {isGranted, wasRequested} = useSelector(selectNotificationPermission);
  if (isGranted !== false) {
    return null;
  }
  return wasRequested ? (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are blocked"
      message="Allow them in your phone’s settings."
      onPress={() => notifications.openSettings()}
    />
  ) : (
    <Banner
      icon="bell-ring-outline"
      title="Turn on notifications"
      message="Your phone will ask you to allow them."
      onPress={() => dispatch(requestNotificationPermission(notifications))}
    />
  );
}
