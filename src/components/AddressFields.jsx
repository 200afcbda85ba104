import {Platform} from 'react-native';

import {maxLengths} from '../api';
import {createRequiredRules, postcodeRules} from '../utils/validation';
import {FormField} from './FormField';

export const ADDRESS_FIELD_BY_ERROR_CODE = {invalid_postcode: 'postcode'};

// On Android, React Native maps `address-line1` to the region and `address-line2` to the town.
const AUTOFILL_HINTS = Platform.select({
  android: {
    line1: 'street-address',
    line2: 'postal-address-extended',
    city: 'postal-address-locality',
    postcode: 'postal-code',
  },
  default: {
    line1: 'address-line1',
    line2: 'address-line2',
    postcode: 'postal-code',
  },
});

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
      autoComplete: AUTOFILL_HINTS[name],
      enterKeyHint: nextName ? 'next' : 'done',
      onSubmitEditing: nextName ? () => form.setFocus(nextName) : onSubmit,
    };
  }

  return (
    <>
      <FormField
        {...getFieldProps('line1', 'line2')}
        label="Address line 1"
        rules={createRequiredRules('Enter the house number and street.')}
      />
      <FormField
        {...getFieldProps('line2', 'city')}
        label="Address line 2 (optional)"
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
        autoCapitalize="characters"
        autoCorrect={false}
        rules={postcodeRules}
      />
    </>
  );
}
