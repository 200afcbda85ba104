import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {colors, radii} from '../../theme';
import {Gradient} from '../Gradient';
import {ShimmerContext} from './SkeletonGroup';

/** One shimmering block. It must be inside a SkeletonGroup, which QueryBoundary supplies. */
export function Skeleton({
  width = '100%',
  height = 14,
  isSquare = false,
  radius = radii.control,
  style,
}) {
  const progress = useContext(ShimmerContext);
  const shimmerStyle = useAnimatedStyle(() => ({
    transform: [{translateX: `${progress.get() * 200 - 100}%`}],
  }));
  return (
    <View
      style={[
        styles.block,
        {width, borderRadius: radius},
        isSquare ? styles.square : {height},
        style,
      ]}>
      <Animated.View style={[StyleSheet.absoluteFill, shimmerStyle]}>
        <Gradient color="background" opacities={[0, 0.6, 0]} isHorizontal />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {overflow: 'hidden', backgroundColor: colors.divider},
  square: {aspectRatio: 1},
});
