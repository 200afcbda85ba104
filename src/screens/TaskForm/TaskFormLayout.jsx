import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {DeleteTaskSheet} from '../../components/DeleteTaskSheet';
import {FieldError} from '../../components/FieldError';
import {FormLayout} from '../../components/FormLayout';

function DeleteTaskButton({taskId, onDeleted}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon="trash-can-outline"
        label="Delete this task"
        onPress={() => setIsOpen(true)}
      />
      <DeleteTaskSheet
        taskId={taskId}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onDeleted={onDeleted}
      />
    </>
  );
}

/** The fields, Continue and draft handling of `taskForm`, the result of useTaskForm. */
export function TaskFormLayout({taskForm, isDisabled = false, children}) {
  const navigation = useNavigation();
  const {form, savedTaskId, isUploading, leaveWithoutDraft} = taskForm;
  const {submit, isSubmitting, errorMessage} = taskForm.submission;
  // The invalid field may be scrolled out of view.
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  return (
    <>
      <FormLayout
        actions={
          <>
            <FieldError
              message={
                hasErrors &&
                (errorMessage ?? 'Some details above need another look.')
              }
            />
            <Button
              label={isUploading ? 'Uploading…' : 'Continue'}
              isLoading={isSubmitting}
              isDisabled={isDisabled || isUploading}
              onPress={submit}
            />
          </>
        }>
        {children}
        {savedTaskId && (
          <DeleteTaskButton
            taskId={savedTaskId}
            onDeleted={() => leaveWithoutDraft(() => navigation.popToTop())}
          />
        )}
      </FormLayout>
      <ConfirmSheet
        title="We couldn’t save your draft"
        message="If you leave now, you’ll lose your changes."
        confirmLabel="Leave anyway"
        cancelLabel="Keep editing"
        isDestructive
        {...taskForm.failureSheetProps}
      />
    </>
  );
}
