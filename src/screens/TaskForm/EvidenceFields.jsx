import {useController} from 'react-hook-form';

import {maxLengths} from '../../api';
import {AttachmentField} from '../../components/AttachmentField';
import {FormField} from '../../components/FormField';

/** The user's own words and files. Both go to the provider with the first email. */
export function EvidenceFields({taskForm, type}) {
  const {control, formState} = taskForm.form;
  const {field} = useController({control, name: 'uploads'});
  const isDispute = type === 'dispute';
  return (
    <>
      <FormField
        control={control}
        name="description"
        label={
          isDispute
            ? 'What happened? (optional)'
            : 'Anything to add? (optional)'
        }
        hint="We’ll put this in the email, in your words."
        multiline
        maxLength={maxLengths.TaskInput.description}
      />
      {(isDispute || formState.defaultValues.uploads.length > 0) && (
        <AttachmentField
          label={
            isDispute ? 'Photos or documents (optional)' : 'Sent with the email'
          }
          uploads={field.value}
          onChange={field.onChange}
          onBusyChange={taskForm.setIsUploading}
        />
      )}
    </>
  );
}
