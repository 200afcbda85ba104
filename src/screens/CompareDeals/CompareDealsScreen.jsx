import {useState} from 'react';

import {useCompareDealsQuery} from '../../api';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {buildComparisonArguments} from '../../utils/deals';
import {AllowanceChips} from './AllowanceChips';
import {DealList} from './DealList';
import {NoDeals} from './NoDeals';
import {SaveAllowanceBar} from './SaveAllowanceBar';

/**
 * The params are those of `compareDeals`, plus `providerName`, `isOffer` for an offer's price,
 * and the `billId` or `taskId` to which a chosen allowance can be saved.
 */
export function CompareDealsScreen({navigation, route: {params: plan = {}}}) {
  const query = useCompareDealsQuery(buildComparisonArguments(plan));
  const [chosenAllowance, setChosenAllowance] = useState(null);
  const {billId, taskId} = plan;

  function chooseAllowance(allowance) {
    setChosenAllowance(allowance);
    navigation.setParams(allowance);
  }

  return (
    <Screen
      header={<ScreenHeader title="Compare plans" />}
      offlineMessage="You’re offline. Prices may have changed.">
      <AllowanceChips
        plan={plan}
        comparison={query.data}
        onChange={chooseAllowance}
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
      {chosenAllowance && Boolean(billId || taskId) && (
        <SaveAllowanceBar
          allowance={chosenAllowance}
          billId={billId}
          taskId={taskId}
        />
      )}
    </Screen>
  );
}
