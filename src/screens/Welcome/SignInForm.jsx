import {useForm} from 'react-hook-form';

import {FormField} from '../../components/FormField';
import {SubmitButton} from '../../components/SubmitButton';
import {useSubmit} from '../../hooks/useSubmit';

const FIELD_BY_ERROR_CODE = {
  invalid_email: 'recipient',
  invalid_phone: 'recipient',
};

/** One field and its button. `onSubmit` takes the trimmed text and returns a promise. */
export function SignInForm({label, submitLabel, onSubmit, ...fieldProps}) {
  const form = useForm({defaultValues: {recipient: ''}});
  const submission = useSubmit(
    form,
    ({recipient}) => onSubmit(recipient.trim()),
    FIELD_BY_ERROR_CODE,
  );
  return (
    <>
      <FormField
        control={form.control}
        name="recipient"
        label={label}
        isLabelHidden
        placeholder={label}
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
        {...fieldProps}
      />
      <SubmitButton label={submitLabel} submission={submission} />
    </>
  );
}
