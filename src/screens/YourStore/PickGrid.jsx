import {useFocusEffect, useScrollToTop} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {DislikeProductSheet} from '../../components/DislikeProductSheet';
import {EmptyState} from '../../components/EmptyState';
import {ProductGridCell} from '../../components/ProductGrid';
import {useToast} from '../../components/Toast';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {PickCard} from './PickCard';
import {StoreSummary} from './StoreSummary';

/** Returns the categories of `picks`, the most frequent first. */
function listCategories(picks) {
  const names = picks.map(pick => pick.product.category).filter(Boolean);
  const countPicks = name => names.filter(other => other === name).length;
  return [...new Set(names)].sort((a, b) => countPicks(b) - countPicks(a));
}

/** A thumbed-down pick keeps its cell until the user leaves, so that the thumb can be undone. */
function useRecentDislikes() {
  const showToast = useToast();
  const [pickIds, setPickIds] = useState([]);
  const [sheet, setSheet] = useState(null);

  useFocusEffect(useCallback(() => setPickIds([]), []));

  const handleDislike = useCallback(
    ({id, product}) => {
      setPickIds(previousIds => [...previousIds, id]);
      showToast({
        message: 'We won’t suggest that again.',
        actionLabel: 'Say why',
        onAction: () => setSheet({product, isOpen: true}),
      });
    },
    [showToast],
  );

  const sheetProps = sheet && {
    ...sheet,
    onClose: () => setSheet({...sheet, isOpen: false}),
    onDisliked: () => setPickIds([]),
  };
  return {pickIds, handleDislike, sheetProps};
}

export function PickGrid({store, onRefresh}) {
  const listRef = useRef(null);
  const [selectedCategory, setSelectedCategory] = useState(null);
  const recentDislikes = useRecentDislikes();
  const refreshControl = useRefreshControl(onRefresh);

  useScrollToTop(listRef);

  const visiblePicks = store.picks.filter(
    pick =>
      pick.feedback !== 'dislike' || recentDislikes.pickIds.includes(pick.id),
  );
  const categories = listCategories(visiblePicks);
  // A new batch may lack the selected category.
  const category = categories.includes(selectedCategory)
    ? selectedCategory
    : null;
  const picks = visiblePicks.filter(
    pick => category === null || pick.product.category === category,
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={picks}
        numColumns={2}
        initialNumToRender={3}
        windowSize={7}
        refreshControl={refreshControl}
        columnWrapperStyle={styles.row}
        ListHeaderComponent={
          <StoreSummary
            store={store}
            pickCount={picks.length}
            categories={categories}
            category={category}
            onSelectCategory={setSelectedCategory}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="storefront-outline"
            title="None of those, then"
            message="Edit your taste for new picks now, or come back on Friday."
          />
        }
        renderItem={({item}) => (
          <ProductGridCell>
            <PickCard pick={item} onDislike={recentDislikes.handleDislike} />
          </ProductGridCell>
        )}
      />
      {recentDislikes.sheetProps && (
        <DislikeProductSheet {...recentDislikes.sheetProps} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.gutter - spacing.md / 2,
    paddingBottom: spacing.md,
  },
});
