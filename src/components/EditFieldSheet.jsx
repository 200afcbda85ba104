import {useForm} from 'react-hook-form';

import {useSubmit} from '../hooks/useSubmit';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {FieldError} from './FieldError';
import {FormField} from './FormField';

/** Edits one text value. `onSave` takes the text and returns a promise. */
export function EditFieldSheet({
  isOpen,
  title,
  value,
  submitLabel,
  onSave,
  onClose,
  Field = FormField,
  ...fieldProps
}) {
  const form = useForm({values: {text: value}});
  const {submit, isSubmitting, errorMessage} = useSubmit(
    form,
    async ({text}) => {
      await onSave(text);
      onClose();
    },
  );
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title}>
      <Field
        control={form.control}
        name="text"
        enterKeyHint="done"
        onSubmitEditing={submit}
        {...fieldProps}
      />
      <FieldError message={errorMessage} />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
    </BottomSheet>
  );
}
