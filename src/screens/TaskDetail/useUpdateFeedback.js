import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useDevice} from '../../device/DeviceContext';

/** Announces each event that arrives while the screen is open, and gives success a haptic. */
export function useUpdateFeedback(task) {
  const {haptics} = useDevice();
  const previousTaskRef = useRef(task);

  useEffect(() => {
    const previousTask = previousTaskRef.current;
    previousTaskRef.current = task;
    const [event] = task.events;
    const [previousEvent] = previousTask.events;
    // A letter's event changes its title once the letter is sent.
    if (
      event &&
      (event.id !== previousEvent?.id || event.title !== previousEvent.title)
    ) {
      AccessibilityInfo.announceForAccessibility(event.title);
    }
    if (task.status === 'succeeded' && previousTask.status !== 'succeeded') {
      haptics.playLightImpact();
    }
  }, [task, haptics]);
}
