import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {DislikeProductSheet} from '../../components/DislikeProductSheet';
import {IconButton} from '../../components/IconButton';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme';
import {AddToBasketButton} from './AddToBasketButton';
import {PriceWatchButton} from './PriceWatchButtons';

export function ProductActions({product, offer}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const [isDisliking, setIsDisliking] = useState(false);

  if (product.totalPence === null) {
    return (
      <ActionBar>
        <PriceWatchButton product={product} />
      </ActionBar>
    );
  }
  const dislikeProps = {
    label: 'Not for me',
    isDisabled: isOffline,
    onPress: () => setIsDisliking(true),
  };
  return (
    <ActionBar style={styles.bar}>
      {hasLargeText ? (
        <IconButton
          icon="thumb-down-outline"
          size={28}
          style={styles.dislikeIcon}
          {...dislikeProps}
        />
      ) : (
        <Button
          variant="secondary"
          isCompact={isNarrow}
          style={styles.dislike}
          {...dislikeProps}
        />
      )}
      <AddToBasketButton
        product={product}
        offer={offer}
        isCompact={isNarrow}
        style={styles.add}
      />
      <DislikeProductSheet
        product={product}
        isOpen={isDisliking}
        onClose={() => setIsDisliking(false)}
        onDisliked={() => navigation.goBack()}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row'},
  dislike: {maxWidth: '40%', paddingHorizontal: spacing.md},
  dislikeIcon: {alignSelf: 'center'},
  add: {flex: 1, paddingHorizontal: spacing.xs},
});
