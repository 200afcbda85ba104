import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors, radii, sizes, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and an action bar above it. */
const BOTTOM_OFFSET = 136;

const ToastContext = createContext(null);

/** Returns `showToast({message, actionLabel, onAction})`. A new toast, or null, replaces the last. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;

  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.onAction ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction() {
    setToast(null);
    toast.onAction();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(200)}
          style={[styles.toast, {bottom}]}>
          <Text role="alert" color="textInverse" style={styles.message}>
            {toast.message}
          </Text>
          {toast.actionLabel && (
            <Touchable onPress={handleAction} style={styles.action}>
              <Text variant="label" color="action">
                {toast.actionLabel}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  message: {flex: 1, paddingVertical: 14},
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
