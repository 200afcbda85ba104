import {useDispatch} from 'react-redux';

import {
  api,
  getErrorMessage,
  useCreateContractReminderMutation,
  useDeleteContractReminderMutation,
} from '../api';
import {useToast} from '../components/Toast';

/** Each action updates the cached reminders as soon as it succeeds, or shows its error in a toast. */
export function useContractReminderActions() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [requestCreation, creation] = useCreateContractReminderMutation();
  const [requestDeletion, deletion] = useDeleteContractReminderMutation();

  async function applyResult(request, updateReminders) {
    const {data, error} = await request;
    if (error) {
      showToast({message: getErrorMessage(error)});
      return;
    }
    dispatch(
      api.util.updateQueryData('listContractReminders', undefined, draft => {
        draft.reminders = updateReminders(draft.reminders, data);
      }),
    );
  }

  function createReminder(contractReminderInput) {
    applyResult(
      requestCreation({contractReminderInput}),
      (reminders, created) => [
        ...reminders.filter(({id}) => id !== created.id),
        created,
      ],
    );
  }

  function deleteReminder(reminderId) {
    applyResult(requestDeletion({reminderId}), reminders =>
      reminders.filter(({id}) => id !== reminderId),
    );
  }

  const isSaving = creation.isLoading || deletion.isLoading;
  return {createReminder, deleteReminder, isSaving};
}
