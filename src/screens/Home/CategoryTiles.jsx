import {useNavigation} from '@react-navigation/native';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';

import {ProductImage} from '../../components/ProductImage';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {MAX_FONT_SCALE, spacing} from '../../theme';
import {SectionBoundary} from './SectionBoundary';

const TILE_WIDTH = 78;
const VISIBLE_TILE_COUNT = 5;

function CategoryTile({category: {name, imageUrl}}) {
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const width = TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Touchable
      aria-label={`Browse ${name}`}
      onPress={() => navigation.navigate('Category', {category: name})}
      style={[styles.tile, {width}]}>
      <ProductImage url={imageUrl} />
      <Text
        variant="caption"
        weight="semiBold"
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit>
        {name}
      </Text>
    </Touchable>
  );
}

function TilesSkeleton() {
  return (
    <View style={styles.row}>
      {Array.from({length: VISIBLE_TILE_COUNT}, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton isSquare />
          <Skeleton />
        </View>
      ))}
    </View>
  );
}

export function CategoryTiles({query}) {
  return (
    <SectionBoundary
      query={query}
      errorTitle="Categories didn’t load"
      skeleton={<TilesSkeleton />}>
      {categories => (
        <FlatList
          horizontal
          data={categories}
          keyExtractor={category => category.name}
          initialNumToRender={VISIBLE_TILE_COUNT}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
          renderItem={({item}) => <CategoryTile category={item} />}
        />
      )}
    </SectionBoundary>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  tile: {width: TILE_WIDTH, gap: spacing.xs},
});
