import {useDispatch, useSelector} from 'react-redux';

import {api, useGetTaskQuery} from '../api';
import {selectLatestRecord} from '../api/selectLatestRecord';

/** The task's query, seeded from any cached list so that it opens at once and offline. */
export function useTask(taskId) {
  const query = useGetTaskQuery({taskId});
  const currentData = useSelector(state =>
    selectLatestRecord(state, taskId, query, 'listTasksPages'),
  );
  return {...query, currentData};
}

/** Returns `cacheTask(task)`, which shows a mutation's result without waiting for the refetch. */
export function useCacheTask() {
  const dispatch = useDispatch();
  return task =>
    dispatch(
      api.util.upsertQueryEntries([
        {endpointName: 'getTask', arg: {taskId: task.id}, value: task},
      ]),
    );
}
