import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {useSaveTaskMutation} from '../../api';
import {useSubmit} from '../../hooks/useSubmit';
import {useCacheTask} from '../../hooks/useTask';
import {createUuid} from '../../utils/createUuid';
import {buildTaskInput, getFormValues} from './formValues';
import {useDraftOnLeave} from './useDraftOnLeave';

const FIELD_BY_ERROR_CODE = {
  claim_exceeds_order_total: 'claimedAmount',
  invalid_dispute_reason: 'disputeReason',
  order_already_claimed: 'claimedAmount',
};

/**
 * The state of a task's form, for TaskFormLayout. `source` has its initial values, and
 * `savedTaskId` names the task to edit, if any. `onSubmitted(task)` leaves the screen.
 */
export function useTaskForm({type, source, savedTaskId, onSubmitted}) {
  // Chosen once, so a retry after a timeout cannot create a second task.
  const [taskId] = useState(() => savedTaskId ?? createUuid());
  const [isUploading, setIsUploading] = useState(false);
  const [saveTask] = useSaveTaskMutation();
  const cacheTask = useCacheTask();
  const form = useForm({defaultValues: getFormValues(source)});

  async function saveValues({isDraft}) {
    const taskInput = {...buildTaskInput(form.getValues()), type, isDraft};
    const task = await saveTask({taskId, taskInput}).unwrap();
    cacheTask(task);
    return task;
  }

  const {leaveWithoutDraft, failureSheetProps} = useDraftOnLeave(
    form.formState.isDirty,
    () => saveValues({isDraft: true}),
  );
  const submission = useSubmit(
    form,
    async () => {
      const task = await saveValues({isDraft: false});
      leaveWithoutDraft(() => onSubmitted(task));
    },
    FIELD_BY_ERROR_CODE,
  );

  return {
    form,
    savedTaskId,
    submission,
    isUploading,
    setIsUploading,
    leaveWithoutDraft,
    failureSheetProps,
  };
}
