import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled` on the focused screen, Android Back calls `onBack` instead of leaving it. */
export function useHardwareBack(isEnabled, onBack) {
  const handleBack = useEffectEvent(onBack);
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
