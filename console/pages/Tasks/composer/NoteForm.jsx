import {useAddTaskNoteMutation} from '../../../api';
import {CheckboxField} from '../../../components/Fields';
import {Form, FormRow} from '../../../components/Form';
import {useToast} from '../../../components/Toast';
import {useDraftForm} from '../../../hooks/useDraftForm';
import {MessageField} from '../MessageField';
import {ComposerFooter} from './ComposerFooter';

export function NoteForm({task}) {
  const showToast = useToast();
  const [addTaskNote] = useAddTaskNoteMutation();
  const {form, clearDraft} = useDraftForm(`${task.id}/note`, {
    text: '',
    isCall: false,
    isShared: false,
  });
  const {isCall, isShared} = form.watch();

  async function saveNote({text}) {
    await addTaskNote({
      taskId: task.id,
      noteInput: {text, isCall, isInternal: !isShared},
    }).unwrap();
    clearDraft();
    showToast('Added to the timeline.');
  }

  return (
    <Form form={form} onSubmit={saveNote}>
      <MessageField label="Note" />
      <FormRow>
        <CheckboxField name="isCall" label="I called the provider" />
        <CheckboxField name="isShared" label="Show the customer" />
      </FormRow>
      <ComposerFooter
        submitLabel={isCall ? 'Log call' : 'Save note'}
        isInternal={!isShared}
      />
    </Form>
  );
}
