import {getErrorCode, getErrorMessage} from '../api';

/**
 * Wraps a react-hook-form submission. An API error is shown under the field that
 * `fieldByErrorCode` names; any other one is returned as `errorMessage`.
 */
export function useSubmit(
  form,
  saveValues,
  fieldByErrorCode = {},
  formatError = getErrorMessage,
) {
  const {errors, isSubmitting} = form.formState;

  const validateAndSave = form.handleSubmit(async values => {
    try {
      await saveValues(values);
    } catch (error) {
      const fieldName = fieldByErrorCode[getErrorCode(error)] ?? 'root';
      form.setError(fieldName, {message: formatError(error)});
    }
  });

  function submit() {
    if (!isSubmitting) {
      validateAndSave();
    }
  }

  return {submit, isSubmitting, errorMessage: errors.root?.message};
}
