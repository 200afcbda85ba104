import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {DislikeProductSheet} from '../../components/DislikeProductSheet';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {PickCard} from './PickCard';
import {StoreSummary} from './StoreSummary';

function listCategories(picks) {
  return [...new Set(picks.map(pick => pick.product.category))].filter(Boolean);
}

export function PickGrid({store, onRefresh}) {
  const listRef = useRef(null);
  const [selectedCategory, setSelectedCategory] = useState(null);
  const [sheet, setSheet] = useState({product: null, isOpen: false});
  const refreshControl = useRefreshControl(onRefresh);
  const openSheet = useCallback(
    product => setSheet({product, isOpen: true}),
    [],
  );

  useScrollToTop(listRef);

  const categories = listCategories(store.picks);
  // A new batch may lack the selected category.
  const category = categories.includes(selectedCategory)
    ? selectedCategory
    : null;
  const picks = store.picks.filter(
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
        renderItem={({item}) => (
          <View style={styles.cell}>
            <PickCard pick={item} onGiveReason={openSheet} />
          </View>
        )}
      />
      {sheet.product && (
        <DislikeProductSheet
          {...sheet}
          onClose={() => setSheet({...sheet, isOpen: false})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.gutter - spacing.md / 2,
    paddingBottom: spacing.md,
  },
  cell: {width: '50%', paddingHorizontal: spacing.md / 2},
});
