import {useEffect, useState} from 'react';
import {Controller, useForm} from 'react-hook-form';

import {
  maxLengths,
  useCreateAddressMutation,
  useUpdateAddressMutation,
} from '../../api';
import {
  ADDRESS_FIELD_BY_ERROR_CODE,
  AddressFields,
  buildAddressInput,
  getAddressFormValues,
} from '../../components/AddressFields';
import {Checkbox} from '../../components/Checkbox';
import {DiscardChangesSheet} from '../../components/DiscardChangesSheet';
import {FormField} from '../../components/FormField';
import {FormLayout} from '../../components/FormLayout';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SubmitButton} from '../../components/SubmitButton';
import {useSubmit} from '../../hooks/useSubmit';
import {nameRules} from '../../utils/validation';
import {RemoveAddressButton} from './RemoveAddressButton';

/** Edits `route.params.address`, or adds an address where there is none. */
export function EditAddressScreen({navigation, route}) {
  const address = route.params?.address;
  const [createAddress] = useCreateAddressMutation();
  const [updateAddress] = useUpdateAddressMutation();
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm({
    defaultValues: {
      recipientName: address?.recipientName ?? '',
      isDefault: address?.isDefault ?? false,
      ...getAddressFormValues(address),
    },
  });

  async function saveAddress({recipientName, isDefault, ...values}) {
    const addressInput = {
      ...buildAddressInput(recipientName, values),
      isDefault,
    };
    const request = address
      ? updateAddress({addressId: address.id, addressInput})
      : createAddress({addressInput});
    await request.unwrap();
    setIsFinished(true);
  }

  const submission = useSubmit(form, saveAddress, ADDRESS_FIELD_BY_ERROR_CODE);

  // Leaves after the render in which DiscardChangesSheet stops blocking.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const canRemove = address && !address.isDefault;
  return (
    <Screen
      header={
        <ScreenHeader
          title={address ? 'Edit address' : 'New address'}
          action={
            canRemove && (
              <RemoveAddressButton
                addressId={address.id}
                onRemoved={() => setIsFinished(true)}
              />
            )
          }
        />
      }
      offlineMessage="You’re offline. Reconnect to save.">
      <FormLayout
        actions={<SubmitButton label="Save address" submission={submission} />}>
        <FormField
          control={form.control}
          name="recipientName"
          kind="name"
          label="Who it’s for"
          maxLength={maxLengths.AddressInput.recipientName}
          rules={nameRules}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('line1')}
        />
        <AddressFields form={form} onSubmit={submission.submit} />
        {!address?.isDefault && (
          <Controller
            control={form.control}
            name="isDefault"
            render={({field}) => (
              <Checkbox
                label="Make this my main address"
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </FormLayout>
      <DiscardChangesSheet hasChanges={form.formState.isDirty && !isFinished} />
    </Screen>
  );
}
