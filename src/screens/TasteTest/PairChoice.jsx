import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../theme';

const GAP = spacing.md;

function ProductOption({product, size, isChosen, ...props}) {
  const [hasImageFailed, setHasImageFailed] = useState(false);
  return (
    <Touchable
      aria-label={product.title}
      style={[styles.option, {width: size, height: size}]}
      {...props}>
      {hasImageFailed ? (
        <Text
          color="textMuted"
          align="center"
          numberOfLines={3}
          style={styles.title}>
          {product.title}
        </Text>
      ) : (
        <Image
          aria-hidden
          source={{uri: product.imageUrl}}
          resizeMode="contain"
          onError={() => setHasImageFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isChosen && (
        <View style={styles.chosenFrame}>
          <IconTile icon="check" tone="solid" size={32} isRound />
        </View>
      )}
    </Touchable>
  );
}

/** Two square pictures, one above the other, as large as the remaining space allows. */
export function PairChoice({pair, chosenProductId, isDisabled, onChoose}) {
  const [size, setSize] = useState(0);

  function handleLayout({nativeEvent: {layout}}) {
    setSize(Math.min(layout.width, (layout.height - GAP) / 2));
  }

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View role="group" aria-label="Choose one" style={styles.options}>
        {pair.map(product => (
          <Animated.View key={product.id} entering={FadeIn.duration(220)}>
            <ProductOption
              product={product}
              size={size}
              isChosen={product.id === chosenProductId}
              disabled={isDisabled}
              onPress={() => onChoose(product.id)}
            />
          </Animated.View>
        ))}
      </View>
      <View aria-hidden style={styles.separator}>
        <Text variant="label" allowFontScaling={false}>
          or
        </Text>
      </View>
    </View>
  );
}

const centered = {alignItems: 'center', justifyContent: 'center'};

const styles = StyleSheet.create({
  area: {...centered, flex: 1},
  options: {...centered, position: 'absolute', inset: 0, gap: GAP},
  option: {
    ...centered,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  title: {padding: spacing.lg},
  chosenFrame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.sm,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.card,
  },
  separator: {
    ...centered,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
