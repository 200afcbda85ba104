import {useForm} from 'react-hook-form';

import {maxLengths, useContestTaskMutation} from '../../api';
import {BottomSheet} from '../../components/BottomSheet';
import {FormField} from '../../components/FormField';
import {SubmitButton} from '../../components/SubmitButton';
import {Text} from '../../components/Text';
import {useSubmit} from '../../hooks/useSubmit';
import {useCacheTask} from '../../hooks/useTask';

export function ContestSheet({task, isOpen, onClose}) {
  const [contestTask] = useContestTaskMutation();
  const cacheTask = useCacheTask();
  const form = useForm({defaultValues: {description: ''}});
  const submission = useSubmit(form, async contestInput => {
    const contestedTask = await contestTask({
      taskId: task.id,
      contestInput,
    }).unwrap();
    onClose();
    cacheTask(contestedTask);
  });
  return (
    <BottomSheet title="This didn’t happen?" isOpen={isOpen} onClose={onClose}>
      <Text color="textMuted">
        One of our team will check with {task.provider.name}.
        {task.feePence > 0 && ' If it didn’t happen, we’ll refund our fee.'}
      </Text>
      <FormField
        control={form.control}
        name="description"
        label="What have you seen? (optional)"
        multiline
        maxLength={maxLengths.ContestInput.description}
      />
      <SubmitButton label="Ask us to check" submission={submission} />
    </BottomSheet>
  );
}
