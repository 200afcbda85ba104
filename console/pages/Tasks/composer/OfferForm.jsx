import isInt from 'validator/lib/isInt';

import {getUkMoment} from '../../../../src/utils/dates';
import {parsePounds} from '../../../../src/utils/money';
import {amountRules} from '../../../../src/utils/validation';
import {useEnterOfferMutation} from '../../../api';
import {DateField} from '../../../components/DateField';
import {SelectField, TextField} from '../../../components/Fields';
import {Form, FormRow} from '../../../components/Form';
import {useToast} from '../../../components/Toast';
import {useDraftForm} from '../../../hooks/useDraftForm';
import {MAX_TERM_MONTHS, optionalAmountRules} from '../../../utils/validation';
import {isOpen, selectKindLabels} from '../tasks';
import {ComposerFooter} from './ComposerFooter';
import {PendingRequestNotice} from './PendingRequestNotice';

const TERM_RULES = {
  validate: text =>
    text.trim() === '' ||
    isInt(text.trim(), {min: 0, max: MAX_TERM_MONTHS}) ||
    `Enter up to ${MAX_TERM_MONTHS} whole months.`,
};
const EXPIRY_RULES = {
  validate: date =>
    date === '' ||
    getUkMoment(date).isSameOrAfter(getUkMoment(), 'day') ||
    'That date has passed.',
};

function buildOfferInput(values) {
  return {
    kind: values.kind,
    amountPence: parsePounds(values.amount) ?? 0,
    expiresDate: values.expiresDate || null,
    ...(values.kind === 'lower_price' && {
      termMonths: Number(values.termMonths) || null,
      setupPence: parsePounds(values.setupCost) ?? 0,
      annualRisePence: parsePounds(values.annualRise) ?? 0,
    }),
  };
}

function ContractFields() {
  return (
    <FormRow>
      <TextField
        name="termMonths"
        label="New term, in months"
        placeholder="None"
        inputMode="numeric"
        rules={TERM_RULES}
      />
      <TextField
        name="setupCost"
        label="Set-up cost"
        placeholder="None"
        inputMode="decimal"
        rules={optionalAmountRules}
      />
      <TextField
        name="annualRise"
        label="Yearly rise, a month"
        placeholder="None"
        inputMode="decimal"
        rules={optionalAmountRules}
      />
    </FormRow>
  );
}

export function OfferForm({task}) {
  const showToast = useToast();
  const [enterOffer] = useEnterOfferMutation();
  const {form, clearDraft} = useDraftForm(`${task.id}/offer`, {
    kind: task.offerKinds[0],
    amount: '',
    termMonths: '',
    setupCost: '',
    annualRise: '',
    expiresDate: '',
  });
  const kind = form.watch('kind');

  async function sendOffer(values) {
    await enterOffer({
      taskId: task.id,
      taskOfferInput: buildOfferInput(values),
    }).unwrap();
    clearDraft();
    showToast('Offer sent to the customer.');
  }

  return (
    <Form
      form={form}
      fieldByErrorCode={{price_not_lower: 'amount'}}
      onSubmit={sendOffer}>
      <FormRow>
        <SelectField
          name="kind"
          label="They offered"
          labelsByValue={selectKindLabels(task.offerKinds)}
        />
        {kind !== 'replacement' && (
          <TextField
            name="amount"
            label={kind === 'lower_price' ? 'Price a month' : 'Amount'}
            placeholder="£"
            inputMode="decimal"
            rules={amountRules}
          />
        )}
        <DateField
          name="expiresDate"
          label="Ends (optional)"
          rules={EXPIRY_RULES}
        />
      </FormRow>
      {kind === 'lower_price' && <ContractFields />}
      <PendingRequestNotice task={task} />
      <ComposerFooter submitLabel="Send offer" hasTaskEnded={!isOpen(task)} />
    </Form>
  );
}
