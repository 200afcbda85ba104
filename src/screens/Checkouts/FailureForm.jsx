import {useState} from 'react';

import {getErrorMessage, useReportCheckoutFailureMutation} from '../../api';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {OptionCard} from '../../components/OptionCard';
import {Text} from '../../components/Text';

const REASONS = [
  {value: 'sold_out', icon: 'package-variant-remove', title: 'It had sold out'},
  {
    value: 'price_increased',
    icon: 'trending-up',
    title: 'The price was higher',
  },
  {
    value: 'broken_link',
    icon: 'link-variant-off',
    title: 'The link didn’t work',
  },
];

export function FailureForm({checkout, onOpenForm, onClose}) {
  const [reason, setReason] = useState(null);
  const [reportFailure, {isLoading, error}] =
    useReportCheckoutFailureMutation();

  async function submitReason() {
    const result = await reportFailure({
      checkoutId: checkout.id,
      checkoutFailureInput: {reason},
    });
    if (!result.error) {
      onClose();
    }
  }

  return (
    <>
      <Text variant="bodyLarge" color="textMuted">
        We’ll refund our fee for {checkout.retailer.name} and put everything
        back in your basket.
      </Text>
      {REASONS.map(({value, icon, title}) => (
        <OptionCard
          key={value}
          icon={icon}
          title={title}
          isSelected={value === reason}
          onPress={() => setReason(value)}
        />
      ))}
      <FieldError message={error && getErrorMessage(error)} />
      <Button
        label="Refund my fee"
        isLoading={isLoading}
        isDisabled={reason === null}
        onPress={submitReason}
      />
      <Button
        variant="link"
        label="I just changed my mind"
        onPress={() => onOpenForm('removal')}
      />
    </>
  );
}
