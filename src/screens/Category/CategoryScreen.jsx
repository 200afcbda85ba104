import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useListProductsPagesQuery} from '../../api';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {ProductCard} from '../../components/ProductCard';
import {ProductGridCell} from '../../components/ProductGrid';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ProductGridSkeleton} from '../../components/skeleton/ProductGridSkeleton';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';

const LABELS_BY_SORT = {
  top_rated: 'Top rated',
  price_ascending: 'Lowest price',
  price_descending: 'Highest price',
};

function renderProduct({item}) {
  return (
    <ProductGridCell>
      <ProductCard product={item} />
    </ProductGridCell>
  );
}

export function CategoryScreen({navigation, route}) {
  const {category} = route.params;
  const [sort, setSort] = useState('top_rated');
  const query = useListProductsPagesQuery({category, sort});

  return (
    <Screen header={<ScreenHeader title={category} />}>
      <ChipGroup isScrollable role="radiogroup" aria-label="Sort by">
        {Object.entries(LABELS_BY_SORT).map(([value, label]) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === sort}
            onPress={() => setSort(value)}
          />
        ))}
      </ChipGroup>
      <Text variant="caption" color="textMuted" style={styles.note}>
        Prices include delivery and our fee
      </Text>
      <PagedList
        key={sort}
        query={query}
        numColumns={2}
        initialNumToRender={3}
        renderItem={renderProduct}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.grid}
        skeleton={
          <View style={styles.skeleton}>
            <ProductGridSkeleton cardCount={6} />
          </View>
        }
        emptyState={
          <EmptyState
            icon="magnify"
            title="Nothing here just now"
            message="Tell us what you’re after and we’ll look in every shop.">
            <Button
              label="Ask for ideas"
              onPress={() => navigation.navigate('Chat')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
  grid: {gap: spacing.lg, paddingTop: 0},
  row: {marginHorizontal: -spacing.md / 2},
  skeleton: {paddingHorizontal: spacing.gutter},
});
