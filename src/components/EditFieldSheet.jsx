import {useForm} from 'react-hook-form';

import {useSubmit} from '../hooks/useSubmit';
import {BottomSheet} from './BottomSheet';
import {FormField} from './FormField';
import {SubmitButton} from './SubmitButton';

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
  const submission = useSubmit(form, async ({text}) => {
    await onSave(text);
    onClose();
  });
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title}>
      <Field
        control={form.control}
        name="text"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
        {...fieldProps}
      />
      <SubmitButton label={submitLabel} submission={submission} />
    </BottomSheet>
  );
}
