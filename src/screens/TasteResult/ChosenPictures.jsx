import {StyleSheet, View} from 'react-native';

import {ProductImage} from '../../components/ProductImage';
import {colors, radii, spacing} from '../../theme';

/** Fans out up to three pictures, the first in front. */
export function ChosenPictures({imageUrls}) {
  const [frontUrl, leftUrl, rightUrl] = imageUrls;
  return (
    <View aria-hidden style={styles.row}>
      {leftUrl && (
        <ProductImage
          url={leftUrl}
          size="34%"
          style={[styles.picture, styles.left]}
        />
      )}
      <ProductImage
        url={frontUrl}
        size="46%"
        style={[styles.picture, styles.front]}
      />
      {rightUrl && (
        <ProductImage
          url={rightUrl}
          size="34%"
          style={[styles.picture, styles.right]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  picture: {
    borderWidth: 4,
    borderColor: colors.background,
    borderRadius: radii.sheet,
  },
  front: {zIndex: 1, marginHorizontal: -spacing.xxl, marginBottom: spacing.sm},
  left: {transform: [{rotate: '-9deg'}]},
  right: {transform: [{rotate: '9deg'}]},
});
