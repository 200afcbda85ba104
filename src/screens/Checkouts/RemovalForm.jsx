import {getErrorMessage, useRemoveCheckoutMutation} from '../../api';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {Text} from '../../components/Text';

export function RemovalForm({checkout, onClose}) {
  const [removeCheckout, {isLoading, error}] = useRemoveCheckoutMutation();

  async function confirmRemoval() {
    const result = await removeCheckout({checkoutId: checkout.id});
    if (!result.error) {
      onClose();
    }
  }

  return (
    <>
      <Text variant="bodyLarge" color="textMuted">
        You won’t owe {checkout.retailer.name} anything. Our fee isn’t refunded,
        because we’ve already prepared this checkout.
      </Text>
      <FieldError message={error && getErrorMessage(error)} />
      <Button
        variant="danger"
        label="Remove without a refund"
        isLoading={isLoading}
        onPress={confirmRemoval}
      />
      <Button variant="secondary" label="Keep it" onPress={onClose} />
    </>
  );
}
