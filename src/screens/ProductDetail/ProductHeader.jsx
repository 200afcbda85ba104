import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {colors, maxFontScales, spacing} from '../../theme';
import {PriceWatchIconButton} from './PriceWatchButtons';

const BAR_HEIGHT = 52;
const FADE_DISTANCE = 80;

/** With `isFloating`, it covers the square picture and turns solid as the picture scrolls away. */
export function ProductHeader({product, scrollOffset, isFloating}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const height = insets.top + BAR_HEIGHT;
  const solidOffset = useWindowDimensions().width - height;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isFloating
      ? interpolate(
          scrollOffset.get(),
          [solidOffset - FADE_DISTANCE, solidOffset],
          [0, 1],
          'clamp',
        )
      : 1,
  }));

  return (
    <View
      style={[
        styles.header,
        isFloating && styles.floating,
        {height, paddingTop: insets.top},
      ]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, fadeStyle]}
      />
      <IconButton
        icon="chevron-left"
        label="Back"
        size={26}
        fill="background"
        onPress={() => navigation.goBack()}
      />
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <Text
          variant="subheading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.title}>
          {product?.title}
        </Text>
      </Animated.View>
      {product && <PriceWatchIconButton product={product} />}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  title: {flex: 1},
});
