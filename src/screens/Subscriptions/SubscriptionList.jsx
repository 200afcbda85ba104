import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BottomSheet} from '../../components/BottomSheet';
import {Divider} from '../../components/Divider';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {openTask} from '../../navigation/openTask';
import {spacing} from '../../theme';
import {SubscriptionDetails} from './SubscriptionDetails';
import {SubscriptionRow} from './SubscriptionRow';
import {SubscriptionTotals} from './SubscriptionTotals';

export function SubscriptionList({
  data: {subscriptions, ...totals},
  onRefresh,
}) {
  const navigation = useNavigation();
  const paddingBottom = spacing.lg + useSafeAreaInsets().bottom;
  const refreshControl = useRefreshControl(onRefresh);
  const [sheet, setSheet] = useState({isOpen: false, subscription: null});

  function closeSheet() {
    setSheet({...sheet, isOpen: false});
  }

  function handleStartTask(params) {
    closeSheet();
    navigation.navigate('TaskForm', params);
  }

  function handleOpenTask(task) {
    closeSheet();
    openTask(navigation, task);
  }

  return (
    <>
      <FlatList
        data={subscriptions}
        renderItem={({item}) => (
          <SubscriptionRow
            subscription={item}
            onPress={() => setSheet({isOpen: true, subscription: item})}
          />
        )}
        ListHeaderComponent={<SubscriptionTotals {...totals} />}
        ItemSeparatorComponent={Divider}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, {paddingBottom}]}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        title={sheet.subscription?.merchant}
        onClose={closeSheet}>
        {sheet.subscription && (
          <SubscriptionDetails
            subscription={sheet.subscription}
            onStartTask={handleStartTask}
            onOpenTask={handleOpenTask}
          />
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.gutter},
});
