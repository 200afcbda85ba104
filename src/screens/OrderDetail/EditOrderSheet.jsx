import {useForm} from 'react-hook-form';

import {maxLengths, useUpdateOrderMutation} from '../../api';
import {BottomSheet} from '../../components/BottomSheet';
import {FormField} from '../../components/FormField';
import {SubmitButton} from '../../components/SubmitButton';
import {useSubmit} from '../../hooks/useSubmit';
import {formatPenceForInput, parsePounds} from '../../utils/money';
import {amountRules} from '../../utils/validation';

export function EditOrderSheet({order, isOpen, onClose}) {
  const [updateOrder] = useUpdateOrderMutation();
  const form = useForm({
    values: {
      orderNumber: order.orderNumber ?? '',
      amount: formatPenceForInput(order.totalPence),
    },
  });
  const submission = useSubmit(form, async ({orderNumber, amount}) => {
    await updateOrder({
      orderId: order.id,
      orderInput: {
        orderNumber: orderNumber.trim() || null,
        totalPence: parsePounds(amount),
      },
    }).unwrap();
    onClose();
  });
  return (
    <BottomSheet title="Edit this order" isOpen={isOpen} onClose={onClose}>
      <FormField
        control={form.control}
        name="orderNumber"
        label="Order number (optional)"
        hint={`It’s in your email from ${order.retailer.name}.`}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={maxLengths.OrderInput.orderNumber}
      />
      <FormField
        control={form.control}
        name="amount"
        kind="money"
        label="Amount paid"
        rules={amountRules}
      />
      <SubmitButton label="Save" submission={submission} />
    </BottomSheet>
  );
}
