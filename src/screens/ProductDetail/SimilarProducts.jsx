import {ScrollView, StyleSheet} from 'react-native';

import {useListSimilarProductsQuery} from '../../api';
import {ProductCard} from '../../components/ProductCard';
import {ProductGridSkeleton} from '../../components/skeleton/ProductGridSkeleton';
import {spacing} from '../../theme';
import {Section} from './Section';
import {SectionQueryBoundary} from './SectionQueryBoundary';

export function SimilarProducts({productId}) {
  const query = useListSimilarProductsQuery({productId});
  if (query.currentData?.length === 0) {
    return null;
  }
  return (
    <Section title="More like this">
      <SectionQueryBoundary
        query={query}
        errorMessage="Similar products didn’t load."
        skeleton={<ProductGridSkeleton cardCount={2} />}>
        {products => (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={styles.cards}>
            {products.map(product => (
              <ProductCard
                key={product.id}
                product={product}
                style={styles.card}
              />
            ))}
          </ScrollView>
        )}
      </SectionQueryBoundary>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -spacing.gutter},
  cards: {gap: spacing.md, paddingHorizontal: spacing.gutter},
  card: {width: 148, flexGrow: 0},
});
