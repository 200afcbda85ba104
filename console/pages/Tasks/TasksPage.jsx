import {mdiTextBoxSearchOutline} from '@mdi/js';
import {useState} from 'react';
import {useParams, useSearchParams} from 'react-router';

import {useDebouncedValue} from '../../../src/hooks/useDebouncedValue';
import {EmptyState} from '../../components/EmptyState';
import {SplitPage} from '../../components/SplitPage';
import {TaskDetail} from './detail/TaskDetail';
import {TaskFilters} from './TaskFilters';
import {TaskList} from './TaskList';

const TITLES = {
  queue: 'Needs an operator',
  waiting: 'Waiting',
  closed: 'Closed',
};

export function TasksPage({list}) {
  const {taskId} = useParams();
  const [searchParams] = useSearchParams();
  const [filters, setFilters] = useState({
    search: searchParams.get('search') ?? '',
  });
  const search = useDebouncedValue(filters.search.trim());

  return (
    <SplitPage
      title={TITLES[list]}
      controls={
        <TaskFilters list={list} filters={filters} onChange={setFilters} />
      }
      list={
        <TaskList
          list={list}
          filters={{...filters, search}}
          onClearFilters={() => setFilters({search: ''})}
        />
      }
      hasSelection={Boolean(taskId)}>
      {taskId ? (
        <TaskDetail key={taskId} taskId={taskId} />
      ) : (
        <EmptyState
          icon={mdiTextBoxSearchOutline}
          title="Choose a task"
          message="Its timeline, mail and evidence open here."
        />
      )}
    </SplitPage>
  );
}
