import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useListContractRemindersQuery} from '../../api';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {spacing} from '../../theme';
import {ReminderCard} from './ReminderCard';

export function ContractRemindersScreen({navigation}) {
  const paddingBottom = spacing.lg + useSafeAreaInsets().bottom;
  const query = useListContractRemindersQuery();
  return (
    <Screen header={<ScreenHeader title="Contract reminders" hasDivider />}>
      <QueryBoundary
        query={query}
        skeleton={<CardListSkeleton bodyHeight={44} />}>
        {({noticeDays, reminders}) =>
          reminders.length === 0 ? (
            <EmptyState
              icon="bell-outline"
              sideIcons={['calendar-outline', 'wifi']}
              title="No reminders yet"
              message={`Add a bill with its end date, and we can remind you ${noticeDays} days before.`}>
              <Button
                label="Add a bill"
                onPress={() => navigation.navigate('AddBill', {type: 'bill'})}
              />
            </EmptyState>
          ) : (
            <FlatList
              data={reminders}
              renderItem={({item}) => <ReminderCard reminder={item} />}
              contentContainerStyle={[styles.list, {paddingBottom}]}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md, padding: spacing.gutter},
});
