import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import {useGetProductQuery} from '../../api';
import {ErrorState} from '../../components/ErrorState';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {useIsOffline} from '../../hooks/useIsOffline';
import {colors, spacing} from '../../theme';
import {AboutSection} from './AboutSection';
import {ImagePager} from './ImagePager';
import {OfferList} from './OfferList';
import {PriceHistorySection} from './PriceHistorySection';
import {ProductActions} from './ProductActions';
import {ProductDetailSkeleton} from './ProductDetailSkeleton';
import {ProductHeader} from './ProductHeader';
import {ProductOverview} from './ProductOverview';
import {ReviewSection} from './ReviewSection';
import {SectionQueryBoundary} from './SectionQueryBoundary';
import {SimilarProducts} from './SimilarProducts';
import {VariantPicker} from './VariantPicker';

/** Offers arrive cheapest first, so the first one in stock is the default. */
function findSelectedOffer(offers, selectedOfferId) {
  const inStockOffers = offers.filter(offer => offer.inStock);
  return (
    inStockOffers.find(offer => offer.id === selectedOfferId) ??
    inStockOffers[0]
  );
}

export function ProductDetailScreen({navigation, route}) {
  const {productId, product: productCard, reason} = route.params;
  const query = useGetProductQuery({productId});
  const isOffline = useIsOffline();
  const [selectedOfferId, setSelectedOfferId] = useState(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });

  // A link's params are strings, so only a card can seed the screen or give a reason.
  const isOpenedFromCard = productCard?.id === productId;
  const product = query.currentData ?? (isOpenedFromCard ? productCard : null);
  const selectedOffer = findSelectedOffer(
    query.currentData?.offers ?? [],
    selectedOfferId,
  );

  function selectVariant(variant) {
    navigation.setParams({
      productId: variant.id,
      product: variant,
      reason: undefined,
    });
  }

  if (!product && query.error) {
    return (
      <Screen header={<ScreenHeader />}>
        <ErrorState
          error={query.error}
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      </Screen>
    );
  }

  return (
    <View style={styles.screen}>
      <ProductHeader
        product={product}
        scrollOffset={scrollOffset}
        isFloating={!isOffline}
      />
      <OfflineNotice message="You’re offline. Prices may have changed." />
      {product ? (
        <>
          <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
            <ImagePager key={productId} product={product} />
            <ProductOverview
              product={product}
              reason={isOpenedFromCard && reason}
            />
            {/* `data` outlives a change of variant, so the picker stays while it loads. */}
            <VariantPicker
              variants={query.data?.variants ?? []}
              selectedProductId={productId}
              onSelect={selectVariant}
            />
            <SectionQueryBoundary
              query={query}
              errorMessage="The shops and prices didn’t load."
              errorStyle={styles.error}
              skeleton={<CardListSkeleton />}>
              {detail => (
                <>
                  <OfferList
                    offers={detail.offers}
                    selectedOffer={selectedOffer}
                    onSelect={offer => setSelectedOfferId(offer.id)}
                  />
                  <AboutSection product={detail} />
                  <PriceHistorySection product={detail} />
                  <ReviewSection product={detail} />
                  <SimilarProducts productId={productId} />
                </>
              )}
            </SectionQueryBoundary>
          </Animated.ScrollView>
          <ProductActions product={product} offer={selectedOffer} />
        </>
      ) : (
        <ProductDetailSkeleton />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  error: {margin: spacing.gutter},
});
