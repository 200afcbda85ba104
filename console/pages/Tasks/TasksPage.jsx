import {mdiTextBoxSearchOutline} from '@mdi/js';
import {useState} from 'react';
import {useParams, useSearchParams} from 'react-router';

import {useDebouncedValue} from '../../../src/hooks/useDebouncedValue';
import {EmptyState} from '../../components/EmptyState';
import {Select} from '../../components/Select';
import {SplitPage} from '../../components/SplitPage';
import {TaskDetail} from './detail/TaskDetail';
import {TaskFilters} from './TaskFilters';
import {TaskList} from './TaskList';

const TITLES = {
  queue: 'Needs an operator',
  waiting: 'Waiting',
  closed: 'Closed',
};
const ORDER_LABELS = {oldest: 'Oldest first', newest: 'Newest first'};

export function TasksPage({list}) {
  const {taskId} = useParams();
  const [searchParams] = useSearchParams();
  const [filters, setFilters] = useState({
    search: searchParams.get('search') ?? '',
  });
  const [order, setOrder] = useState(list === 'queue' ? 'oldest' : 'newest');
  const search = useDebouncedValue(filters.search.trim());

  return (
    <SplitPage
      title={TITLES[list]}
      action={
        <Select
          aria-label="Sort by"
          labelsByValue={ORDER_LABELS}
          value={order}
          onChange={event => setOrder(event.target.value)}
        />
      }
      controls={
        <TaskFilters list={list} filters={filters} onChange={setFilters} />
      }
      list={
        <TaskList
          list={list}
          order={order}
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
