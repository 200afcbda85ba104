import {useForm} from 'react-hook-form';

import {useDeleteDealMutation} from '../../api';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Form, FormActions, SubmitButton} from '../../components/Form';

export function DeleteDealDialog({deal, onClose}) {
  const [deleteDeal] = useDeleteDealMutation();
  const form = useForm();
  return (
    <Dialog
      title="Delete this deal?"
      description={`${deal.providerName} ${deal.planName} will no longer be shown to customers or quoted in new letters.`}
      onClose={onClose}>
      <Form
        form={form}
        onSubmit={() => deleteDeal({dealId: deal.id}).unwrap().then(onClose)}>
        <FormActions>
          <Button onClick={onClose}>Keep it</Button>
          <SubmitButton>Delete deal</SubmitButton>
        </FormActions>
      </Form>
    </Dialog>
  );
}
