import {useCallback, useRef} from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns `isDoubleTap()`, which records a tap and tells whether it repeats the previous one. */
export function useDoubleTapCheck() {
  const lastTapAtRef = useRef(0);
  return useCallback(() => {
    const previousTapAt = lastTapAtRef.current;
    lastTapAtRef.current = Date.now();
    return lastTapAtRef.current - previousTapAt < DOUBLE_TAP_INTERVAL_MS;
  }, []);
}
