import {useForm} from 'react-hook-form';

import {maxLengths, useRecordCheckoutPaymentMutation} from '../../api';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {FieldError} from '../../components/FieldError';
import {FormField} from '../../components/FormField';
import {Text} from '../../components/Text';
import {useDevice} from '../../device/DeviceContext';
import {useSubmit} from '../../hooks/useSubmit';
import {formatPenceForInput, parsePounds} from '../../utils/money';
import {amountRules} from '../../utils/validation';

export function PaymentForm({checkout, onOpenForm, onClose}) {
  const {haptics} = useDevice();
  const [recordPayment] = useRecordCheckoutPaymentMutation();
  const form = useForm({
    defaultValues: {
      amount: formatPenceForInput(checkout.subtotalPence),
      orderNumber: '',
    },
  });

  async function savePayment({amount, orderNumber}) {
    await recordPayment({
      checkoutId: checkout.id,
      checkoutPaymentInput: {
        totalPence: parsePounds(amount),
        orderNumber: orderNumber.trim() || null,
      },
    }).unwrap();
    haptics.playLightImpact();
    onClose();
  }

  const {submit, isSubmitting, errorMessage} = useSubmit(form, savePayment);
  return (
    <>
      <Text variant="bodyLarge" color="textMuted">
        If you paid {checkout.retailer.name}, we’ll keep it in your orders.
      </Text>
      <FormField
        control={form.control}
        name="amount"
        kind="money"
        label="Amount paid"
        hint="Change it if the shop charged something different."
        rules={amountRules}
      />
      <FormField
        control={form.control}
        name="orderNumber"
        label="Order number (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={maxLengths.CheckoutPaymentInput.orderNumber}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <FieldError message={errorMessage} />
      <Button label="Yes, I paid" isLoading={isSubmitting} onPress={submit} />
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          label="Not yet"
          onPress={onClose}
        />
        <Button
          variant="secondary"
          isCompact
          label="Couldn’t buy it"
          onPress={() => onOpenForm('failure')}
        />
      </ButtonRow>
    </>
  );
}
