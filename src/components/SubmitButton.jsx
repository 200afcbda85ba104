import {Button} from './Button';
import {FieldError} from './FieldError';

/** A form's error and main button. `submission` is the result of useSubmit. */
export function SubmitButton({label, submission}) {
  const {submit, isSubmitting, errorMessage} = submission;
  return (
    <>
      <FieldError message={errorMessage} />
      <Button label={label} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
