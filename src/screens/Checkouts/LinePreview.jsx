import {StyleSheet, View} from 'react-native';

import {ProductImage} from '../../components/ProductImage';
import {spacing} from '../../theme';

const MAX_IMAGE_COUNT = 4;

/** Pictures of a checkout's first lines, with `children` beside them or, without room, below. */
export function LinePreview({lines, children}) {
  return (
    <View style={styles.preview}>
      <View
        accessible
        role="img"
        aria-label={lines.map(line => line.title).join(', ')}
        style={styles.images}>
        {lines.slice(0, MAX_IMAGE_COUNT).map(line => (
          <ProductImage key={line.offerId} url={line.imageUrl} size={56} />
        ))}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  images: {flexDirection: 'row', gap: spacing.sm},
  content: {flexGrow: 1, flexBasis: 180, gap: spacing.xs},
});
