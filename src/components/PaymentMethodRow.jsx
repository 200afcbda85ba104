import {usePaymentMethod} from '../hooks/usePaymentMethod';
import {formatPence} from '../utils/money';
import {formatPaymentMethod} from '../utils/paymentMethods';
import {capitalizeFirstLetter} from '../utils/text';
import {SelectionRow} from './SelectionRow';

/** The card that an approval's fee comes from. Renders nothing where no card is asked for. */
export function PaymentMethodRow({feePence, onPress}) {
  const {paymentMethod, needsPaymentMethod} = usePaymentMethod();
  if (!paymentMethod && !needsPaymentMethod) {
    return null;
  }

  const feeLabel = feePence ? `${formatPence(feePence)} fee` : 'fee';
  return (
    <SelectionRow
      icon="credit-card-outline"
      label={
        paymentMethod
          ? `${capitalizeFirstLetter(feeLabel)} from ${formatPaymentMethod(paymentMethod)}`
          : `No card saved for the ${feeLabel}`
      }
      actionLabel={paymentMethod ? 'Change' : 'Add'}
      onPress={onPress}
    />
  );
}
