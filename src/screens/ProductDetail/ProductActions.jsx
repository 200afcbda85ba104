import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {DislikeProductSheet} from '../../components/DislikeProductSheet';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme';
import {AddToBasketButton} from './AddToBasketButton';
import {PriceWatchButton} from './PriceWatchButtons';

/** On a narrower phone, full-size labels would wrap. */
const MIN_FULL_SIZE_WIDTH = 375;

export function ProductActions({product, offer}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isCompact = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  const [isDisliking, setIsDisliking] = useState(false);

  if (product.totalPence === null) {
    return (
      <ActionBar>
        <PriceWatchButton product={product} />
      </ActionBar>
    );
  }
  return (
    <ActionBar style={styles.bar}>
      <Button
        variant="secondary"
        label="Not for me"
        isCompact={isCompact}
        isDisabled={isOffline}
        onPress={() => setIsDisliking(true)}
        style={styles.dislike}
      />
      <AddToBasketButton
        product={product}
        offer={offer}
        isCompact={isCompact}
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
  add: {flex: 1, paddingHorizontal: spacing.xs},
});
