import {StyleSheet, View} from 'react-native';

import {useGetFeeTotalsQuery, useListFeeChargesPagesQuery} from '../../api';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FeeProblemBanner} from '../../components/FeeProblemBanner';
import {IconButton} from '../../components/IconButton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {FeeChargeRow} from './FeeChargeRow';
import {FeeHistorySkeleton} from './FeeHistorySkeleton';
import {FeeTotals} from './FeeTotals';

function renderCharge({item}) {
  return <FeeChargeRow charge={item} />;
}

export function FeeHistoryScreen({navigation}) {
  const chargesQuery = useListFeeChargesPagesQuery({});
  const totalsQuery = useGetFeeTotalsQuery();
  const refreshControl = useRefreshControl(() =>
    Promise.all([chargesQuery.refetch(), totalsQuery.refetch()]),
  );

  function openHowFeesWork() {
    navigation.navigate('HowFeesWork');
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Fee history"
          action={
            <IconButton
              icon="help-circle-outline"
              label="How fees work"
              onPress={openHowFeesWork}
            />
          }
        />
      }>
      <PagedList
        tabIndex={0}
        query={chargesQuery}
        renderItem={renderCharge}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
        skeleton={<FeeHistorySkeleton />}
        ListHeaderComponent={
          <View style={styles.summary}>
            <FeeProblemBanner />
            {totalsQuery.data && <FeeTotals totals={totalsQuery.data} />}
          </View>
        }
        emptyState={
          <EmptyState
            icon="receipt-text-outline"
            sideIcons={['shopping-outline', 'piggy-bank-outline']}
            title="No fees yet"
            message="Every fee you approve is listed here, along with any refunds.">
            <Button label="See how fees work" onPress={openHowFeesWork} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.xs},
  summary: {gap: spacing.md, marginBottom: spacing.sm},
});
