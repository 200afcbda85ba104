import {useEffect} from 'react';
import {useForm} from 'react-hook-form';

import {ADDRESS_FIELD_BY_ERROR_CODE} from '../../components/AddressFields';
import {FormLayout} from '../../components/FormLayout';
import {SubmitButton} from '../../components/SubmitButton';
import {useSubmit} from '../../hooks/useSubmit';

const FIELD_BY_ERROR_CODE = {
  ...ADDRESS_FIELD_BY_ERROR_CODE,
  invalid_email: 'email',
};

/** The form of one step. It copies its values to `draftRef`, so going back loses nothing. */
export function StepForm({Fields, draftRef, needsEmail, submitLabel, onSave}) {
  const form = useForm({defaultValues: draftRef.current});
  const submission = useSubmit(form, onSave, FIELD_BY_ERROR_CODE);

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback({values}) {
          draftRef.current = values;
        },
      }),
    [draftRef, form],
  );

  return (
    <FormLayout
      actions={<SubmitButton label={submitLabel} submission={submission} />}>
      <Fields
        form={form}
        needsEmail={needsEmail}
        onSubmit={submission.submit}
      />
    </FormLayout>
  );
}
