import {shallowEqual} from 'react-redux';

import {getSectorLabel, sectors} from '../../../src/utils/sectors';
import {formatCount} from '../../../src/utils/text';
import {nameRules} from '../../../src/utils/validation';
import {maxLengths, useUpdateProviderMutation} from '../../api';
import {Button} from '../../components/Button';
import {CheckboxField, SelectField, TextField} from '../../components/Fields';
import {Form, FormActions, FormRow, SubmitButton} from '../../components/Form';
import {useToast} from '../../components/Toast';
import {useDraftForm} from '../../hooks/useDraftForm';
import {buildFormValues, buildProviderInput} from './providerValues';
import {UnlistedDomainNotice} from './UnlistedDomainNotice';

const SECTOR_LABELS = Object.fromEntries(
  sectors.map(sector => [sector, getSectorLabel(sector)]),
);
const SCHEME_LABELS = {
  '': 'None',
  communications_ombudsman: 'Communications Ombudsman',
  cisas: 'CISAS',
  energy_ombudsman: 'Energy Ombudsman',
  financial_ombudsman: 'Financial Ombudsman Service',
  ccw: 'Consumer Council for Water',
};
const FIELD_BY_ERROR_CODE = {
  invalid_domain: 'replyDomains',
  invalid_email: 'contactEmail',
  invalid_provider_phone: 'phone',
  public_domain: 'replyDomains',
};

function IdentityFields() {
  return (
    <>
      <FormRow>
        <TextField
          name="name"
          label="Company name"
          maxLength={maxLengths.ProviderIdentityInput.name}
          rules={nameRules}
        />
        <SelectField
          name="sector"
          label="Sector"
          labelsByValue={SECTOR_LABELS}
        />
      </FormRow>
      <CheckboxField
        name="isUk"
        label="It’s a UK company, so we can write to it"
      />
    </>
  );
}

function ContactFields() {
  return (
    <>
      <TextField
        name="contactEmail"
        type="email"
        label="Contact address"
        hint="Copy it from the company’s own site. Never guess."
        maxLength={maxLengths.ProviderInput.contactEmail}
      />
      <TextField
        isMultiline
        name="replyDomains"
        label="Reply domains"
        hint="One a line, like example.co.uk. A reply from any other domain or subdomain goes to the queue."
      />
      <UnlistedDomainNotice />
      <FormRow>
        <TextField
          name="phone"
          type="tel"
          label="Phone"
          maxLength={maxLengths.ProviderInput.phone}
        />
        <SelectField
          name="disputeScheme"
          label="Dispute scheme"
          labelsByValue={SCHEME_LABELS}
        />
      </FormRow>
    </>
  );
}

export function ProviderForm({provider}) {
  const showToast = useToast();
  const [updateProvider] = useUpdateProviderMutation();
  const savedValues = buildFormValues(provider);
  const {form, clearDraft} = useDraftForm(provider.id, savedValues);
  const hasChanges = !shallowEqual(form.watch(), savedValues);

  async function saveProvider(values) {
    const {releasedTaskCount} = await updateProvider({
      providerId: provider.id,
      providerInput: buildProviderInput(provider, values),
    }).unwrap();
    clearDraft(values);
    showToast(
      releasedTaskCount > 0
        ? `Saved. Mail for ${formatCount(releasedTaskCount, 'task')} is on its way.`
        : 'Saved.',
    );
  }

  return (
    <Form
      form={form}
      fieldByErrorCode={FIELD_BY_ERROR_CODE}
      onSubmit={saveProvider}>
      {provider.canEditIdentity && <IdentityFields />}
      <ContactFields />
      <FormActions>
        {hasChanges && (
          <Button onClick={() => clearDraft()}>Discard changes</Button>
        )}
        <SubmitButton>
          {provider.isPendingReview ? 'Approve and save' : 'Save'}
        </SubmitButton>
      </FormActions>
    </Form>
  );
}
