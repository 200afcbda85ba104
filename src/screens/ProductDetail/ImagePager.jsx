import {useState} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';

import {ProductImage} from '../../components/ProductImage';
import {colors, radii, spacing} from '../../theme';

export function ImagePager({product}) {
  const {width} = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const urls = product.imageUrls?.length
    ? product.imageUrls
    : [product.imageUrl];

  function renderPage({item: url, index}) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${product.title}, picture ${index + 1} of ${urls.length}`}>
        <ProductImage url={url} size={width} style={styles.image} />
      </View>
    );
  }

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        tabIndex={0}
        data={urls}
        renderItem={renderPage}
        keyExtractor={(_url, index) => String(index)}
        initialNumToRender={2}
        windowSize={3}
        scrollEnabled={urls.length > 1}
        showsHorizontalScrollIndicator={false}
        onScroll={event =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
      />
      {urls.length > 1 && (
        <View style={styles.dots}>
          {urls.map((_url, index) => (
            <View
              key={index}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: {borderRadius: 0},
  dots: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  currentDot: {width: 16, backgroundColor: colors.primary},
});
