import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {TaskFeeNote} from '../../components/TaskFeeNote';
import {spacing} from '../../theme';
import {TASK_TYPES} from '../../utils/tasks';
import {TaskCard} from './TaskCard';

function renderTask({item}) {
  return <TaskCard task={item} />;
}

/** Scrolls like the list, so that the screen's header collapses on a small phone. */
function EmptyTaskList({tab, header, listProps}) {
  const navigation = useNavigation();
  const {icon, title, summary} = TASK_TYPES[tab.taskType];
  return (
    <Animated.ScrollView
      onScroll={listProps.onScroll}
      scrollEventThrottle={listProps.scrollEventThrottle}
      style={listProps.style}
      contentContainerStyle={[styles.empty, listProps.contentContainerStyle]}>
      <View style={styles.header}>{header}</View>
      <EmptyState
        icon={icon}
        sideIcons={tab.sideIcons}
        title={tab.emptyTitle}
        message={summary}>
        <Button
          label={title}
          onPress={() => navigation.navigate('NewTask', {type: tab.taskType})}
        />
        <TaskFeeNote type={tab.taskType} align="center" style={styles.fee} />
      </EmptyState>
    </Animated.ScrollView>
  );
}

export function TaskList({tab, query, header, listProps}) {
  return (
    <PagedList
      query={query}
      renderItem={renderTask}
      ListHeaderComponent={header}
      skeleton={<CardListSkeleton bodyHeight={36} />}
      emptyState={
        <EmptyTaskList tab={tab} header={header} listProps={listProps} />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1},
  header: {paddingHorizontal: spacing.gutter},
  fee: {marginTop: spacing.sm},
});
