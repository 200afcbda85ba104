import {maxLengths, useConfirmOutcomeMutation} from '../../../api';
import {DateField} from '../../../components/DateField';
import {SelectField, TextField} from '../../../components/Fields';
import {Form, SubmitButton} from '../../../components/Form';
import {useToast} from '../../../components/Toast';
import {useDraftForm} from '../../../hooks/useDraftForm';
import {optionalAmountRules} from '../../../utils/validation';
import {selectKindLabels} from '../tasks';
import styles from './ConfirmationForm.module.css';
import {FeePreview} from './FeePreview';
import {
  AMOUNT_LABELS,
  buildConfirmationInput,
  buildFormValues,
} from './outcomeValues';
import {useFeePreview} from './useFeePreview';

function CancellationFields() {
  return (
    <>
      <DateField
        name="endDate"
        label="End date"
        rules={{required: 'Enter the day the service ends.'}}
      />
      <TextField
        name="finalPayment"
        label="Final payment (optional)"
        placeholder="£"
        inputMode="decimal"
        rules={optionalAmountRules}
      />
    </>
  );
}

export function ConfirmationForm({task}) {
  const showToast = useToast();
  const [confirmOutcome] = useConfirmOutcomeMutation();
  const {form, clearDraft} = useDraftForm(
    `${task.id}/outcome`,
    buildFormValues(task.authorisedOutcome),
  );
  const values = form.watch();
  const fee = useFeePreview(task.id, values);
  const canConfirm =
    fee.preview?.isAuthorised && values.verification.trim() !== '';

  async function confirmSuccess() {
    await confirmOutcome({
      taskId: task.id,
      confirmationInput: buildConfirmationInput(values),
    }).unwrap();
    clearDraft();
    showToast('Success confirmed.');
  }

  return (
    <Form form={form} onSubmit={confirmSuccess}>
      <div className={styles.result}>
        {task.outcomeKinds.length > 1 && (
          <SelectField
            name="kind"
            label="Result"
            labelsByValue={selectKindLabels(task.outcomeKinds)}
          />
        )}
        {values.kind in AMOUNT_LABELS && (
          <TextField
            name="amount"
            label={AMOUNT_LABELS[values.kind]}
            inputMode="decimal"
          />
        )}
      </div>
      {values.kind === 'cancellation' && <CancellationFields />}
      <TextField
        name="verification"
        label="How did you verify it?"
        placeholder="Only operators see this"
        maxLength={maxLengths.ConfirmationInput.verification}
      />
      <div aria-live="polite">
        <FeePreview {...fee} />
      </div>
      <SubmitButton variant="primary" disabled={!canConfirm}>
        Confirm success
      </SubmitButton>
    </Form>
  );
}
