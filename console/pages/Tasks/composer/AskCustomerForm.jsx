import {useAskCustomerMutation} from '../../../api';
import {CheckboxField} from '../../../components/Fields';
import {Form} from '../../../components/Form';
import {useToast} from '../../../components/Toast';
import {useDraftForm} from '../../../hooks/useDraftForm';
import {MessageField} from '../MessageField';
import {isOpen} from '../tasks';
import {ComposerFooter} from './ComposerFooter';
import {PendingRequestNotice} from './PendingRequestNotice';

export function AskCustomerForm({task}) {
  const showToast = useToast();
  const [askCustomer] = useAskCustomerMutation();
  const {form, clearDraft} = useDraftForm(`${task.id}/request`, {
    text: '',
    isDecision: false,
  });

  async function sendRequest(customerRequestInput) {
    await askCustomer({taskId: task.id, customerRequestInput}).unwrap();
    clearDraft();
    showToast('Sent to the customer.');
  }

  return (
    <Form form={form} onSubmit={sendRequest}>
      <MessageField label={`Question for ${task.customer.name}`} />
      <CheckboxField name="isDecision" label="Ask them to accept or reject" />
      <PendingRequestNotice task={task} />
      <ComposerFooter submitLabel="Send" hasTaskEnded={!isOpen(task)} />
    </Form>
  );
}
