import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {TaskFeeNote} from '../../components/TaskFeeNote';
import {spacing} from '../../theme';
import {TASK_TYPES} from '../../utils/tasks';
import {EmptyTab} from './EmptyTab';
import {TaskCard} from './TaskCard';

function renderTask({item}) {
  return <TaskCard task={item} />;
}

function EmptyTaskList({tab, header, listProps}) {
  const navigation = useNavigation();
  const {icon, title, summary} = TASK_TYPES[tab.taskType];
  return (
    <EmptyTab header={header} listProps={listProps}>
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
    </EmptyTab>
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
  fee: {marginTop: spacing.sm},
});
