import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {TabHeader} from '../../components/TabHeader';
import {openTab} from '../../navigation/openTab';
import {spacing} from '../../theme';
import {OrderCard} from './OrderCard';
import {useOrderPages} from './useOrderPages';

const ALL_ORDERS_FILTER = {
  label: 'All',
  emptyTitle: 'No orders yet',
  emptyMessage:
    'Once you’ve paid a shop, the order and your return dates are kept here.',
};

const FILTERS = [
  ALL_ORDERS_FILTER,
  {
    status: 'placed',
    label: 'Placed',
    emptyTitle: 'Nothing on its way',
    emptyMessage: 'Orders that you’re waiting for show here.',
  },
  {
    status: 'delivered',
    label: 'Delivered',
    emptyTitle: 'No delivered orders',
    emptyMessage: 'Tell us when an order arrives, and it moves here.',
  },
  {
    status: 'problem',
    label: 'Problem',
    emptyTitle: 'No problems',
    emptyMessage: 'If you report a problem with an order, it shows here.',
  },
  {
    status: 'closed',
    label: 'Closed',
    emptyTitle: 'No closed orders',
    emptyMessage: 'Close an order when you’re done with it, and it moves here.',
  },
];

function renderOrder({item}) {
  return <OrderCard order={item} />;
}

export function OrdersScreen({navigation}) {
  const [filter, setFilter] = useState(ALL_ORDERS_FILTER);
  const ordersQuery = useOrderPages(filter.status);
  return (
    <Screen header={<TabHeader title="Orders" />}>
      <ChipGroup isScrollable role="radiogroup" aria-label="Order status">
        {FILTERS.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipGroup>
      <PagedList
        key={filter.label}
        query={ordersQuery}
        renderItem={renderOrder}
        contentContainerStyle={styles.list}
        skeleton={<CardListSkeleton cardCount={4} bodyHeight={64} />}
        emptyState={
          <EmptyState
            icon="package-variant-closed"
            sideIcons={['truck-outline', 'receipt-text-outline']}
            title={filter.emptyTitle}
            message={filter.emptyMessage}>
            {filter === ALL_ORDERS_FILTER ? (
              <Button
                label="Find something"
                onPress={() => openTab(navigation, 'Home')}
              />
            ) : (
              <Button
                variant="secondary"
                label="Show all orders"
                onPress={() => setFilter(ALL_ORDERS_FILTER)}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingTop: spacing.md},
});
