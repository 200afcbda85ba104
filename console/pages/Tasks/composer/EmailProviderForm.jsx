import {useEmailProviderMutation} from '../../../api';
import {Form} from '../../../components/Form';
import {useToast} from '../../../components/Toast';
import {useDraftForm} from '../../../hooks/useDraftForm';
import {MessageField} from '../MessageField';
import {isOpen} from '../tasks';
import {ComposerFooter} from './ComposerFooter';

export function EmailProviderForm({task}) {
  const showToast = useToast();
  const [emailProvider] = useEmailProviderMutation();
  const {form, clearDraft} = useDraftForm(`${task.id}/email`, {text: ''});

  async function sendEmail(operatorTextInput) {
    await emailProvider({taskId: task.id, operatorTextInput}).unwrap();
    clearDraft();
    showToast('Email queued.');
  }

  return (
    <Form form={form} onSubmit={sendEmail}>
      <MessageField
        label={`Email to ${task.provider.contactEmail ?? task.providerName}`}
        hint="We add the greeting, the account details and the signature."
      />
      <ComposerFooter submitLabel="Send email" hasTaskEnded={!isOpen(task)} />
    </Form>
  );
}
