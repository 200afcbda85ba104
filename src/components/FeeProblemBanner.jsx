import {useNavigation} from '@react-navigation/native';

import {usePaymentMethod} from '../hooks/usePaymentMethod';
import {formatPence} from '../utils/money';
import {formatPaymentMethod} from '../utils/paymentMethods';
import {Banner} from './Banner';

/** Asks for another card while a fee cannot be collected. Otherwise renders nothing. */
export function FeeProblemBanner({style}) {
  const navigation = useNavigation();
  const {paymentMethod, overduePence} = usePaymentMethod();
  if (overduePence === 0) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="credit-card-remove-outline"
      title={`${formatPence(overduePence)} in fees is unpaid`}
      message={
        paymentMethod
          ? `${formatPaymentMethod(paymentMethod)} was declined.`
          : 'You have no card saved.'
      }
      actionLabel={paymentMethod ? 'Update' : 'Add card'}
      onPress={() => navigation.navigate('AddCard')}
      style={style}
    />
  );
}
