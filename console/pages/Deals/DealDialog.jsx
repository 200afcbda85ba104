import {useForm} from 'react-hook-form';

import {useCreateDealMutation, useUpdateDealMutation} from '../../api';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Form, FormActions, SubmitButton} from '../../components/Form';
import {useToast} from '../../components/Toast';
import {DealFields} from './DealFields';
import {buildDealInput, buildFormValues} from './dealValues';

/** Edits `deal`, or adds it if it has no id. */
export function DealDialog({deal, onClose}) {
  const showToast = useToast();
  const [createDeal] = useCreateDealMutation();
  const [updateDeal] = useUpdateDealMutation();
  const form = useForm({defaultValues: buildFormValues(deal)});

  async function saveDeal(values) {
    const dealInput = buildDealInput(values);
    const request = deal.id
      ? updateDeal({dealId: deal.id, dealInput})
      : createDeal({dealInput});
    await request.unwrap();
    showToast('Deal saved.');
    onClose();
  }

  return (
    <Dialog title={deal.id ? 'Edit deal' : 'Add a deal'} onClose={onClose}>
      <Form form={form} onSubmit={saveDeal}>
        <DealFields />
        <FormActions>
          <Button onClick={onClose}>Cancel</Button>
          <SubmitButton>Save deal</SubmitButton>
        </FormActions>
      </Form>
    </Dialog>
  );
}
