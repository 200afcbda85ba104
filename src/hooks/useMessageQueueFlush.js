import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  flushMessageQueue,
  selectSendableMessage,
} from '../store/flushMessageQueue';

/** Flushes the Chat queue whenever it can be sent, whichever screen is open. */
export function useMessageQueueFlush() {
  const dispatch = useDispatch();
  const message = useSelector(selectSendableMessage);
  const isFlushingRef = useRef(false);

  useEffect(() => {
    if (message && !isFlushingRef.current) {
      isFlushingRef.current = true;
      dispatch(flushMessageQueue()).finally(() => {
        isFlushingRef.current = false;
      });
    }
  }, [dispatch, message]);
}
