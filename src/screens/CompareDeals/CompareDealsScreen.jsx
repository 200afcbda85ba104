import {useCompareDealsQuery} from '../../api';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {buildComparisonArguments} from '../../utils/deals';
import {AllowanceChips} from './AllowanceChips';
import {DealList} from './DealList';
import {NoDeals} from './NoDeals';

/** The params are those of `compareDeals`, plus `providerName` and, for an offer's price, `isOffer`. */
export function CompareDealsScreen({navigation, route: {params: plan = {}}}) {
  const query = useCompareDealsQuery(buildComparisonArguments(plan));
  return (
    <Screen
      header={<ScreenHeader title="Compare plans" />}
      offlineMessage="You’re offline. Prices may have changed.">
      <AllowanceChips
        plan={plan}
        comparison={query.data}
        onChange={allowance => navigation.setParams(allowance)}
      />
      <QueryBoundary
        query={query}
        skeleton={<CardListSkeleton bodyHeight={120} />}>
        {comparison =>
          comparison.results.length > 0 ? (
            <DealList
              plan={plan}
              comparison={comparison}
              onRefresh={query.refetch}
            />
          ) : (
            <NoDeals
              plan={plan}
              comparison={comparison}
              onBack={() => navigation.goBack()}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
