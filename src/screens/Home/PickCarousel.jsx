import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {ProductCard} from '../../components/ProductCard';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {colors, radii, spacing} from '../../theme';
import {getPickRibbon} from '../../utils/storePicks';

const CARD_WIDTH = 204;
const NEIGHBOR_SCALE = 0.86;

function getItemLayout(_picks, index) {
  return {index, length: CARD_WIDTH, offset: index * CARD_WIDTH};
}

function CarouselCard({pick, index, scrollOffset}) {
  const scaleStyle = useAnimatedStyle(() => {
    const distance = Math.abs(scrollOffset.get() / CARD_WIDTH - index);
    return {
      transform: [
        {scale: interpolate(distance, [0, 1], [1, NEIGHBOR_SCALE], 'clamp')},
      ],
    };
  });
  return (
    <Animated.View style={[styles.card, styles.fullHeight, scaleStyle]}>
      <ProductCard
        product={pick.product}
        reason={pick.reason}
        ribbon={getPickRibbon(pick)}
      />
    </Animated.View>
  );
}

/** Opens centred on the first of `picks`, with the last one to its left. */
export function PickCarousel({picks}) {
  const {width} = useWindowDimensions();
  const initialIndex = Math.min(1, picks.length - 1);
  const scrollOffset = useSharedValue(initialIndex * CARD_WIDTH);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.x);
  });

  return (
    <Animated.FlatList
      horizontal
      data={[...picks.slice(-1), ...picks.slice(0, -1)]}
      getItemLayout={getItemLayout}
      initialScrollIndex={initialIndex}
      snapToInterval={CARD_WIDTH}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      onScroll={handleScroll}
      contentContainerStyle={{paddingHorizontal: (width - CARD_WIDTH) / 2}}
      renderItem={({item, index}) => (
        <CarouselCard pick={item} index={index} scrollOffset={scrollOffset} />
      )}
    />
  );
}

export function PickCarouselSkeleton() {
  return (
    <View style={styles.skeleton}>
      {[NEIGHBOR_SCALE, 1, NEIGHBOR_SCALE].map((scale, index) => (
        <View key={index} style={[styles.card, {transform: [{scale}]}]}>
          <Skeleton isSquare />
          <Skeleton width="80%" />
          <Skeleton width="60%" />
          <Skeleton width="35%" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: CARD_WIDTH,
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  fullHeight: {flexGrow: 1},
  skeleton: {flexDirection: 'row', justifyContent: 'center'},
});
