import {useController} from 'react-hook-form';

import {TextField} from './TextField';

/** Keyboard and autofill hints, by the kind of value. */
const INPUT_PROPS_BY_KIND = {
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  money: {inputMode: 'decimal', prefix: '£', maxLength: 10},
  name: {autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false},
  phone: {inputMode: 'tel', autoComplete: 'tel'},
};

/** A TextField bound to a react-hook-form field. */
export function FormField({control, name, rules, kind, ...props}) {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...INPUT_PROPS_BY_KIND[kind]}
      {...props}
    />
  );
}
