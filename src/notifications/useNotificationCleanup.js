import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';

import {useDevice} from '../device/DeviceContext';
import {selectUserId} from '../store/sessionSlice';

/**
 * Cancels displayed and scheduled notifications when their user's session ends. An effect's
 * cleanup would not do, since Android also unmounts the app when the user closes it.
 */
export function useNotificationCleanup() {
  const {notifications} = useDevice();
  const userId = useSelector(selectUserId);
  const previousUserIdRef = useRef(userId);

  useEffect(() => {
    if (previousUserIdRef.current && previousUserIdRef.current !== userId) {
      notifications.cancelAll();
    }
    previousUserIdRef.current = userId;
  }, [notifications, userId]);
}
