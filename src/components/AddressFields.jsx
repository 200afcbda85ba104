import {maxLengths} from '../api';
import {createRequiredRules, postcodeRules} from '../utils/validation';
import {FormField} from './FormField';

export const ADDRESS_FIELD_BY_ERROR_CODE = {invalid_postcode: 'postcode'};

export function getAddressFormValues(address) {
  return {
    line1: address?.line1 ?? '',
    line2: address?.line2 ?? '',
    city: address?.city ?? '',
    postcode: address?.postcode ?? '',
  };
}

export function buildAddressInput(
  recipientName,
  {line1, line2, city, postcode},
) {
  return {recipientName, line1, line2: line2.trim() || null, city, postcode};
}

/** The postal fields of a react-hook-form `form` that starts from getAddressFormValues. */
export function AddressFields({form, onSubmit}) {
  function getFieldProps(name, nextName) {
    return {
      control: form.control,
      name,
      maxLength: maxLengths.AddressInput[name],
      autoCapitalize: 'words',
      enterKeyHint: nextName ? 'next' : 'done',
      onSubmitEditing: nextName ? () => form.setFocus(nextName) : onSubmit,
    };
  }

  return (
    <>
      <FormField
        {...getFieldProps('line1', 'line2')}
        label="Address line 1"
        autoComplete="address-line1"
        rules={createRequiredRules('Enter the house number and street.')}
      />
      <FormField
        {...getFieldProps('line2', 'city')}
        label="Address line 2 (optional)"
        autoComplete="address-line2"
      />
      <FormField
        {...getFieldProps('city', 'postcode')}
        label="Town or city"
        textContentType="addressCity"
        rules={createRequiredRules('Enter the town or city.')}
      />
      <FormField
        {...getFieldProps('postcode')}
        label="Postcode"
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        rules={postcodeRules}
      />
    </>
  );
}
