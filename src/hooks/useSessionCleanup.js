import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';

import {useDevice} from '../device/DeviceContext';
import {selectUserId} from '../store/sessionSlice';

/**
 * Deletes local files and cancels notifications when their user's session ends. An effect's
 * cleanup would not do, since Android also unmounts the app when the user closes it.
 */
export function useSessionCleanup() {
  const {localFiles, notifications} = useDevice();
  const userId = useSelector(selectUserId);
  const previousUserIdRef = useRef(userId);

  useEffect(() => {
    if (previousUserIdRef.current && previousUserIdRef.current !== userId) {
      localFiles.deleteAll();
      notifications.cancelAll();
    }
    previousUserIdRef.current = userId;
  }, [localFiles, notifications, userId]);
}
