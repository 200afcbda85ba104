import {useState} from 'react';

import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {Form, FormActions, SubmitButton} from '../../../components/Form';
import {useToast} from '../../../components/Toast';
import {useDraftForm} from '../../../hooks/useDraftForm';
import {MessageField} from '../MessageField';

/** A button that asks for a message to the customer, and passes it to the mutation `mutate`. */
export function ExplainedAction({taskId, label, description, mutate}) {
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const {form, clearDraft} = useDraftForm(`${taskId}/${label}`, {text: ''});

  function closeDialog() {
    setIsOpen(false);
  }

  async function submitMessage(operatorTextInput) {
    await mutate({taskId, operatorTextInput}).unwrap();
    clearDraft();
    closeDialog();
    showToast('Done. We’ll let the customer know.');
  }

  return (
    <>
      <Button onClick={() => setIsOpen(true)}>{label}</Button>
      {isOpen && (
        <Dialog
          title={`${label}?`}
          description={description}
          onClose={closeDialog}>
          <Form form={form} onSubmit={submitMessage}>
            <MessageField label="Message to the customer" />
            <FormActions>
              <Button onClick={closeDialog}>Cancel</Button>
              <SubmitButton>{label}</SubmitButton>
            </FormActions>
          </Form>
        </Dialog>
      )}
    </>
  );
}
