import {useForm} from 'react-hook-form';

import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {FormField} from '../../components/FormField';
import {useSubmit} from '../../hooks/useSubmit';

/** Edits one text value. `onSave` takes the text and returns a promise. */
export function EditFieldSheet({
  isOpen,
  title,
  value,
  submitLabel,
  onSave,
  onClose,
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
      <FormField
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
