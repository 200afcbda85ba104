import {createContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  cancelAnimation,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const APPEAR_DELAY_MS = 100;
const SHIMMER_DURATION_MS = 1500;

/** The shimmer's position, from 0 to 1, shared so that every block moves in step. */
export const ShimmerContext = createContext(null);

/** Wraps Skeleton blocks. It appears after a delay, so a fast response shows no flash. */
export function SkeletonGroup({style, children}) {
  const [isVisible, setIsVisible] = useState(false);
  const progress = useSharedValue(0);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEAR_DELAY_MS);
    progress.set(
      withRepeat(withTiming(1, {duration: SHIMMER_DURATION_MS}), -1),
    );
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [progress]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, style]}>
      <ShimmerContext value={progress}>{isVisible && children}</ShimmerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexShrink: 1, overflow: 'hidden'},
});
