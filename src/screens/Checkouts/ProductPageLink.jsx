import {StyleSheet} from 'react-native';

import {Icon} from '../../components/Icon';
import {ProductImage} from '../../components/ProductImage';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {sizes, spacing} from '../../theme';

export function ProductPageLink({line, isDisabled, onPress}) {
  return (
    <Touchable
      role="link"
      disabled={isDisabled}
      onPress={onPress}
      style={styles.link}>
      <ProductImage url={line.imageUrl} size={sizes.touchTarget} />
      <Text weight="medium" numberOfLines={2} style={styles.title}>
        {line.quantity} × {line.title}
      </Text>
      <Icon name="open-in-new" size={18} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
