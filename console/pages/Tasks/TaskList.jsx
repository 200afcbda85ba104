import {
  mdiCheckAll,
  mdiCheckCircleOutline,
  mdiMagnify,
  mdiTimerSand,
} from '@mdi/js';

import {flattenPages, useListOperatorTasksPagesQuery} from '../../api';
import {TASK_POLLING_OPTIONS} from '../../api/polling';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadMoreButton} from '../../components/LoadMoreButton';
import {QueryBoundary} from '../../components/QueryBoundary';
import {TaskRow} from './TaskRow';

const EMPTY_STATES = {
  queue: {
    icon: mdiCheckAll,
    title: 'All clear',
    message: 'A task appears here the moment it needs a person.',
  },
  waiting: {
    icon: mdiTimerSand,
    title: 'Nothing is waiting',
    message:
      'Tasks that are snoozed, or with a provider or customer, appear here.',
  },
  closed: {
    icon: mdiCheckCircleOutline,
    title: 'Nothing has closed yet',
    message: 'Tasks appear here when they end.',
  },
};

function EmptyList({list, filters, onClearFilters}) {
  if (!Object.values(filters).some(Boolean)) {
    return <EmptyState {...EMPTY_STATES[list]} />;
  }
  return (
    <EmptyState
      icon={mdiMagnify}
      title="No tasks match"
      message="It may be in one of the other lists.">
      <Button onClick={onClearFilters}>Clear filters</Button>
    </EmptyState>
  );
}

export function TaskList({list, order, filters, onClearFilters}) {
  const query = useListOperatorTasksPagesQuery(
    {list, order, ...filters},
    TASK_POLLING_OPTIONS,
  );
  const tasks = flattenPages(query.currentData);
  return (
    <QueryBoundary query={query}>
      {() =>
        tasks.length === 0 ? (
          <EmptyList
            list={list}
            filters={filters}
            onClearFilters={onClearFilters}
          />
        ) : (
          <>
            <ul aria-label="Tasks">
              {tasks.map(task => (
                <TaskRow key={task.id} list={list} task={task} />
              ))}
            </ul>
            <LoadMoreButton query={query} />
          </>
        )
      }
    </QueryBoundary>
  );
}
