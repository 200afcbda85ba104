import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {ProductCard} from '../../components/ProductCard';
import {useToast} from '../../components/Toast';
import {Touchable} from '../../components/Touchable';
import {useDevice} from '../../device/DeviceContext';
import {colors, radii, sizes, spacing} from '../../theme';
import {getPickRibbon} from '../../utils/storePicks';
import {usePickFeedback} from './usePickFeedback';

const THUMB_SIZE = sizes.touchTarget - 2 * spacing.xs;

function ThumbButton({icon, label, isSelected, onPress}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}>
      <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={18}
          color={isSelected ? 'textInverse' : 'textMuted'}
        />
      </View>
    </Touchable>
  );
}

export const PickCard = memo(function PickCardContent({pick, onDislike}) {
  const [feedback, saveFeedback] = usePickFeedback(pick);
  const {haptics} = useDevice();
  const showToast = useToast();
  const {product} = pick;
  const isDisliked = feedback === 'dislike';

  function toggleFeedback(value) {
    const newFeedback = feedback === value ? 'none' : value;
    haptics.playLightImpact();
    saveFeedback(newFeedback);
    if (newFeedback === 'dislike') {
      onDislike(pick);
    } else if (isDisliked) {
      showToast({message: 'Undone. We may suggest it again.'});
    }
  }

  return (
    <ProductCard
      product={product}
      reason={isDisliked ? 'Not for you' : pick.reason}
      ribbon={isDisliked ? undefined : getPickRibbon(pick)}
      isDimmed={isDisliked}
      accessory={
        <View style={styles.thumbs}>
          <ThumbButton
            icon="thumb-down"
            label={`Dislike ${product.title}`}
            isSelected={isDisliked}
            onPress={() => toggleFeedback('dislike')}
          />
          <ThumbButton
            icon="thumb-up"
            label={`Like ${product.title}`}
            isSelected={feedback === 'like'}
            onPress={() => toggleFeedback('like')}
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  thumbs: {flexDirection: 'row', marginHorizontal: -spacing.xs},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.round,
  },
  selectedThumb: {borderColor: colors.primary, backgroundColor: colors.primary},
});
