import {useNavigation} from '@react-navigation/native';

import {getErrorMessage, useSaveTaskMutation} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useCacheTask, useTask} from '../../hooks/useTask';
import {formatAllowance} from '../../utils/deals';
import {buildTaskInput, getFormValues} from '../TaskForm/formValues';

function SaveToTaskButton({taskId, allowance, label}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const task = useTask(taskId).currentData;
  const cacheTask = useCacheTask();
  const [saveTask, {error, isLoading}] = useSaveTaskMutation();

  async function saveAllowance() {
    const taskInput = {
      ...buildTaskInput(getFormValues(task)),
      ...allowance,
      type: task.type,
    };
    const {data: savedTask} = await saveTask({taskId, taskInput});
    if (savedTask) {
      cacheTask(savedTask);
      navigation.popTo('TaskDetail', {taskId});
    }
  }

  return (
    <>
      <FieldError message={error && getErrorMessage(error)} />
      <Button
        label={label}
        isLoading={isLoading}
        isDisabled={isOffline || !task}
        onPress={saveAllowance}
      />
    </>
  );
}

/** Saves `allowance` to the task `taskId` or the review of `billId`, so its letter quotes these deals. */
export function SaveAllowanceBar({allowance, billId, taskId}) {
  const navigation = useNavigation();
  const label = `Use ${formatAllowance(allowance)} for this bill`;
  return (
    <ActionBar>
      {taskId ? (
        <SaveToTaskButton taskId={taskId} allowance={allowance} label={label} />
      ) : (
        <Button
          label={label}
          onPress={() =>
            navigation.popTo('BillReview', {billId, allowance}, {merge: true})
          }
        />
      )}
    </ActionBar>
  );
}
