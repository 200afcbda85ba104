import {useForm} from 'react-hook-form';

import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {FormField} from '../../components/FormField';
import {useSubmit} from '../../hooks/useSubmit';

const FIELD_BY_ERROR_CODE = {
  invalid_email: 'recipient',
  invalid_phone: 'recipient',
};

/** One field and its button. `onSubmit` takes the trimmed text and returns a promise. */
export function SignInForm({label, submitLabel, onSubmit, ...fieldProps}) {
  const form = useForm({defaultValues: {recipient: ''}});
  const {submit, isSubmitting, errorMessage} = useSubmit(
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
        onSubmitEditing={submit}
        {...fieldProps}
      />
      <FieldError message={errorMessage} />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
