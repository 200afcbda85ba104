import {useGetBasketQuery} from '../../api';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {BasketList} from './BasketList';
import {BasketSkeleton} from './BasketSkeleton';
import {EmptyBasket} from './EmptyBasket';
import {PrepareCheckoutsBar} from './PrepareCheckoutsBar';

export function BasketScreen() {
  const query = useGetBasketQuery();
  return (
    <Screen
      header={<TabHeader title="Basket" />}
      offlineMessage="You’re offline. Reconnect to check out.">
      <QueryBoundary query={query} skeleton={<BasketSkeleton />}>
        {basket =>
          basket.groups.length === 0 ? (
            <EmptyBasket />
          ) : (
            <>
              <BasketList basket={basket} onRefresh={query.refetch} />
              <PrepareCheckoutsBar basket={basket} />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
