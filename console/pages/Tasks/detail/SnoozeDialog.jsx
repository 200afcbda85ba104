import {useForm} from 'react-hook-form';

import {getUkMoment} from '../../../../src/utils/dates';
import {useSnoozeTaskMutation} from '../../../api';
import {Button} from '../../../components/Button';
import {DateField} from '../../../components/DateField';
import {Dialog} from '../../../components/Dialog';
import {
  Form,
  FormActions,
  FormRow,
  SubmitButton,
} from '../../../components/Form';

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';
const WORKDAY_START = {hour: 9, minute: 0};

function calculatePresets() {
  return {
    'In 2 hours': getUkMoment().add(2, 'hours'),
    Tomorrow: getUkMoment().add(1, 'day').set(WORKDAY_START),
    'Next Monday': getUkMoment()
      .add(1, 'week')
      .startOf('isoWeek')
      .set(WORKDAY_START),
  };
}

export function SnoozeDialog({taskId, onClose}) {
  const [snoozeTask] = useSnoozeTaskMutation();
  const presets = calculatePresets();
  const form = useForm({
    defaultValues: {endsAt: presets.Tomorrow.format(INPUT_FORMAT)},
  });

  async function saveSnooze({endsAt}) {
    await snoozeTask({
      taskId,
      snoozeInput: {endsAt: getUkMoment(endsAt).toISOString()},
    }).unwrap();
    onClose();
  }

  return (
    <Dialog
      title="Snooze this task"
      description="It comes back to the queue then, or sooner if something new needs you."
      onClose={onClose}>
      <Form
        form={form}
        fieldByErrorCode={{invalid_snooze: 'endsAt'}}
        onSubmit={saveSnooze}>
        <FormRow>
          {Object.entries(presets).map(([label, endsAt]) => (
            <Button
              key={label}
              onClick={() => form.reset({endsAt: endsAt.format(INPUT_FORMAT)})}>
              {label}
            </Button>
          ))}
        </FormRow>
        <DateField
          name="endsAt"
          type="datetime-local"
          label="Until (UK time)"
          rules={{required: 'Enter a date and time.'}}
        />
        <FormActions>
          <Button onClick={onClose}>Cancel</Button>
          <SubmitButton>Snooze</SubmitButton>
        </FormActions>
      </Form>
    </Dialog>
  );
}
