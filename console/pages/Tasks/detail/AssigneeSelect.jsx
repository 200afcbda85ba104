import {useOptimistic} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useIsOffline} from '../../../../src/hooks/useIsOffline';
import {selectUserId} from '../../../../src/store/sessionSlice';
import {api, useAssignTaskMutation, useListOperatorsQuery} from '../../../api';
import {Select} from '../../../components/Select';
import {useAction} from '../../../hooks/useAction';

export function AssigneeSelect({task: {id: taskId, assignee}}) {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const isOffline = useIsOffline();
  const {data: operators = assignee ? [assignee] : []} =
    useListOperatorsQuery();
  const [assignTask] = useAssignTaskMutation();
  const [selectedId, setSelectedId] = useOptimistic(assignee?.id ?? '');

  const {runAction: saveAssignee} = useAction(async assigneeId => {
    setSelectedId(assigneeId);
    await assignTask({
      taskId,
      assignmentInput: {assigneeId: assigneeId || null},
    }).unwrap();
    // The optimistic value must last until the task has been refetched.
    await dispatch(api.util.getRunningQueryThunk('getOperatorTask', {taskId}));
  });

  const labelsByValue = {
    '': 'Nobody',
    ...Object.fromEntries(operators.map(({id, name}) => [id, name])),
    [userId]: 'You',
  };
  return (
    <Select
      aria-label="Assigned to"
      labelsByValue={labelsByValue}
      value={selectedId}
      disabled={isOffline}
      onChange={event => saveAssignee(event.target.value)}
    />
  );
}
