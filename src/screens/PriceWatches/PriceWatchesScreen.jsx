import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useListPriceWatchesQuery} from '../../api';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Divider';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {usePriceWatchActions} from '../../hooks/usePriceWatchActions';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {openTab} from '../../navigation/openTab';
import {spacing} from '../../theme';
import {PriceWatchRow} from './PriceWatchRow';

export function PriceWatchesScreen({navigation}) {
  const insets = useSafeAreaInsets();
  const query = useListPriceWatchesQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const {unwatchPrice} = usePriceWatchActions();

  return (
    <Screen header={<ScreenHeader title="Price alerts" hasDivider />}>
      <QueryBoundary query={query} skeleton={<CardListSkeleton />}>
        {watches =>
          watches.length === 0 ? (
            <EmptyState
              icon="bell-outline"
              title="No price alerts yet"
              message="Tap the bell on anything you like and we’ll tell you when it gets cheaper.">
              <Button
                label="Find something"
                onPress={() => openTab(navigation, 'Home')}
              />
            </EmptyState>
          ) : (
            <FlatList
              data={watches}
              keyExtractor={watch => watch.product.id}
              renderItem={({item}) => (
                <PriceWatchRow
                  watch={item}
                  onRemove={() => unwatchPrice(item.product)}
                />
              )}
              ItemSeparatorComponent={Divider}
              refreshControl={refreshControl}
              contentContainerStyle={[
                styles.list,
                {paddingBottom: insets.bottom},
              ]}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.gutter},
});
