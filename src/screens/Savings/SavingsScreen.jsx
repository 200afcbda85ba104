import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {useGetSavingsQuery, useListTasksPagesQuery} from '../../api';
import {OfflineNotice} from '../../components/OfflineNotice';
import {colors} from '../../theme';
import {AlertList} from '../Alerts/AlertList';
import {SubscriptionsSummary} from '../Subscriptions/SubscriptionsSummary';
import {SavingsTabs} from './SavingsTabs';
import {SavingsTotal} from './SavingsTotal';
import {findTab} from './tabs';
import {TaskList} from './TaskList';
import {TitleBar} from './TitleBar';
import {ExpandHeaderContext, useCollapsingHeader} from './useCollapsingHeader';

export function SavingsScreen({navigation, route}) {
  const [tab, setTab] = useState(findTab(route.params?.tab));
  const {headerStyle, expandHeader, handleLayout, listProps} =
    useCollapsingHeader(tab.name);
  const savingsQuery = useGetSavingsQuery();
  // Every list stays subscribed, so each tab opens at once and offline.
  const queriesByType = {
    bill: useListTasksPagesQuery({type: 'bill'}),
    cancellation: useListTasksPagesQuery({type: 'cancellation'}),
    dispute: useListTasksPagesQuery({type: 'dispute'}),
  };
  const tasksQuery = queriesByType[tab.taskType];

  useEffect(() => {
    if (route.params?.tab) {
      setTab(findTab(route.params.tab));
    }
  }, [route.params]);

  function refetchTasksAndTotal() {
    return Promise.all([tasksQuery.refetch(), savingsQuery.refetch()]);
  }

  return (
    <View style={styles.screen}>
      <TitleBar onNewTask={() => navigation.navigate('NewTask')} />
      <View style={styles.body}>
        <Animated.View style={[styles.header, headerStyle]}>
          <View onLayout={handleLayout}>
            <SavingsTotal
              query={savingsQuery}
              onPress={() => navigation.navigate('SavingsBreakdown')}
            />
          </View>
          <SavingsTabs
            selectedTab={tab}
            attentionCounts={savingsQuery.data?.attentionCounts}
            onSelect={setTab}
          />
          <OfflineNotice />
        </Animated.View>
        <ExpandHeaderContext value={expandHeader}>
          {tab.name === 'alerts' ? (
            <AlertList listProps={listProps} />
          ) : (
            <TaskList
              key={tab.name}
              tab={tab}
              query={{...tasksQuery, refetch: refetchTasksAndTotal}}
              header={
                tab.name === 'subscriptions' ? <SubscriptionsSummary /> : null
              }
              listProps={listProps}
            />
          )}
        </ExpandHeaderContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1, overflow: 'hidden'},
  header: {zIndex: 1, backgroundColor: colors.background},
});
