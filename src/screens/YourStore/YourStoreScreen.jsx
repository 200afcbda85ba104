import {StyleSheet, View} from 'react-native';

import {useGetStoreQuery} from '../../api';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ProductGridSkeleton} from '../../components/skeleton/ProductGridSkeleton';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {TabHeader} from '../../components/TabHeader';
import {spacing} from '../../theme';
import {PickGrid} from './PickGrid';

function StoreSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="75%" />
      <Skeleton height={36} />
      <Skeleton width="60%" />
      <ProductGridSkeleton cardCount={6} />
    </View>
  );
}

export function YourStoreScreen({navigation}) {
  const query = useGetStoreQuery();

  function openYourTaste() {
    navigation.navigate('YourTaste');
  }

  function renderStore(store) {
    if (store.needsTasteTest) {
      return (
        <EmptyState
          icon="storefront-outline"
          title="A shop that’s just for you"
          message="Tap the things you prefer, and we’ll fill it with new picks every Friday.">
          <Button
            label="Take the taste test"
            onPress={() => navigation.navigate('TasteTest')}
          />
        </EmptyState>
      );
    }
    if (store.picks.length === 0) {
      return (
        <EmptyState
          icon="storefront-outline"
          title="No picks this week"
          message="Nothing in stock fits your taste just now. Ruling out fewer things may help.">
          <Button label="Edit your taste" onPress={openYourTaste} />
        </EmptyState>
      );
    }
    return <PickGrid store={store} onRefresh={query.refetch} />;
  }

  return (
    <Screen
      header={
        <TabHeader
          title="Your store"
          action={
            <Chip
              label="Your taste"
              icon="tune-variant"
              onPress={openYourTaste}
            />
          }
        />
      }>
      <QueryBoundary query={query} skeleton={<StoreSkeleton />}>
        {renderStore}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md, paddingHorizontal: spacing.gutter},
});
