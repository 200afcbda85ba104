import {StyleSheet, View} from 'react-native';

import {useListSubscriptionsQuery} from '../../api';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {RowSkeleton} from '../../components/skeleton/RowSkeleton';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {radii, spacing} from '../../theme';
import {AddSourceButtons} from '../Alerts/AddSourceButtons';
import {SubscriptionList} from './SubscriptionList';

function SubscriptionsSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={116} radius={radii.card} />
      <RowSkeleton />
      <RowSkeleton />
      <RowSkeleton />
    </View>
  );
}

export function SubscriptionsScreen() {
  const query = useListSubscriptionsQuery();
  return (
    <Screen header={<ScreenHeader title="Regular payments" hasDivider />}>
      <QueryBoundary query={query} skeleton={<SubscriptionsSkeleton />}>
        {data =>
          data.subscriptions.length > 0 ? (
            <SubscriptionList data={data} onRefresh={query.refetch} />
          ) : (
            <EmptyState
              icon="calendar-sync-outline"
              sideIcons={['play-circle-outline', 'dumbbell']}
              title="No regular payments yet"
              message="With three months of transactions, we can list everything you pay monthly.">
              <AddSourceButtons />
            </EmptyState>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.xl, padding: spacing.gutter},
});
