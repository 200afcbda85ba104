import {FormProvider, useFormState} from 'react-hook-form';

import {useIsOffline} from '../../src/hooks/useIsOffline';
import {useSubmit} from '../../src/hooks/useSubmit';
import {getErrorMessage} from '../api';
import {Button} from './Button';
import styles from './Form.module.css';
import {Notice} from './Notice';

/** A rejection of `onSubmit` is shown under the field that `fieldByErrorCode` names, or under the form. */
export function Form({form, onSubmit, fieldByErrorCode, children}) {
  const {submit, errorMessage} = useSubmit(
    form,
    onSubmit,
    fieldByErrorCode,
    getErrorMessage,
  );

  function handleSubmit(event) {
    event.preventDefault();
    submit();
  }

  return (
    <FormProvider {...form}>
      <form noValidate className={styles.form} onSubmit={handleSubmit}>
        {children}
        {errorMessage && <Notice tone="error">{errorMessage}</Notice>}
      </form>
    </FormProvider>
  );
}

/** Puts fields side by side. */
export function FormRow({children}) {
  return <div className={styles.row}>{children}</div>;
}

export function FormActions({children}) {
  return <div className={styles.actions}>{children}</div>;
}

export function SubmitButton({disabled, ...props}) {
  const {isSubmitting} = useFormState();
  const isOffline = useIsOffline();
  return (
    <Button
      type="submit"
      variant="action"
      isBusy={isSubmitting}
      disabled={disabled || isOffline}
      {...props}
    />
  );
}
