import {QueryBoundary} from '../../components/QueryBoundary';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {useTask} from '../../hooks/useTask';

/** Renders `children(task)` once the task to edit has loaded. */
export function SavedTaskBoundary({taskId, children}) {
  const taskQuery = useTask(taskId);
  return (
    <QueryBoundary query={taskQuery} skeleton={<CardListSkeleton />}>
      {children}
    </QueryBoundary>
  );
}
