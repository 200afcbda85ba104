// Labeled controls for a <Form>.
import {useId} from 'react';
import {useController} from 'react-hook-form';

import styles from './Fields.module.css';
import {Select} from './Select';

function Field({as: Control, name, rules, label, hint, ...props}) {
  const id = useId();
  const {
    field,
    fieldState: {error},
  } = useController({name, rules});
  const description = error?.message ?? hint;
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        className={styles.control}
        aria-invalid={Boolean(error)}
        aria-describedby={description ? `${id}-description` : undefined}
        {...field}
        {...props}
      />
      {description && (
        <small id={`${id}-description`} role={error && 'alert'}>
          {description}
        </small>
      )}
    </div>
  );
}

/** `maxLength` is a validation rule, because the attribute would silently cut pasted text. */
export function TextField({isMultiline, maxLength, rules, ...props}) {
  const lengthRule = maxLength && {
    value: maxLength,
    message: `Use up to ${maxLength.toLocaleString('en-GB')} characters.`,
  };
  return (
    <Field
      as={isMultiline ? 'textarea' : 'input'}
      autoComplete="off"
      rules={{...rules, maxLength: lengthRule}}
      {...props}
    />
  );
}

export function SelectField(props) {
  return <Field as={Select} {...props} />;
}

export function CheckboxField({name, label}) {
  const {
    field: {value, ...field},
  } = useController({name});
  return (
    <label className={styles.checkbox}>
      <input type="checkbox" checked={value} {...field} />
      {label}
    </label>
  );
}
