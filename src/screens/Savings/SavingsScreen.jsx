import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useGetSavingsQuery, useListTasksPagesQuery} from '../../api';
import {Button} from '../../components/Button';
import {OfflineNotice} from '../../components/OfflineNotice';
import {TabHeader} from '../../components/TabHeader';
import {colors, spacing} from '../../theme';
import {AlertList} from '../Alerts/AlertList';
import {SubscriptionsSummary} from '../Subscriptions/SubscriptionsSummary';
import {SavingsTabs} from './SavingsTabs';
import {SavingsTotal} from './SavingsTotal';
import {findTab} from './tabs';
import {TaskList} from './TaskList';
import {useCollapsingHeader} from './useCollapsingHeader';

function TitleBar({onNewTask}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.titleBar, {paddingTop: insets.top}]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <TabHeader
        title="Savings"
        color="textInverse"
        action={
          <Button
            isCompact
            variant="secondary"
            icon="plus"
            label="New task"
            onPress={onNewTask}
            style={styles.newTask}
          />
        }
      />
    </View>
  );
}

export function SavingsScreen({navigation, route}) {
  const [tab, setTab] = useState(findTab(route.params?.tab));
  const {headerStyle, handleLayout, listProps} = useCollapsingHeader(tab.name);
  const savingsQuery = useGetSavingsQuery();
  // Every list stays subscribed, so each tab opens at once and offline.
  const queriesByType = {
    bill: useListTasksPagesQuery({type: 'bill'}),
    cancellation: useListTasksPagesQuery({type: 'cancellation'}),
    dispute: useListTasksPagesQuery({type: 'dispute'}),
  };

  useEffect(() => {
    if (route.params?.tab) {
      setTab(findTab(route.params.tab));
    }
  }, [route.params]);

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
        {tab.name === 'alerts' ? (
          <AlertList listProps={listProps} />
        ) : (
          <TaskList
            key={tab.name}
            tab={tab}
            query={queriesByType[tab.taskType]}
            header={
              tab.name === 'subscriptions' ? <SubscriptionsSummary /> : null
            }
            listProps={listProps}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  titleBar: {paddingBottom: spacing.xs, backgroundColor: colors.primaryDark},
  newTask: {borderWidth: 0},
  body: {flex: 1, overflow: 'hidden'},
  header: {zIndex: 1, backgroundColor: colors.background},
});
