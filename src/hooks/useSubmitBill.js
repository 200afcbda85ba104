import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';

import {useCreateBillMutation} from '../api';

/** Returns a function that sends a BillInput to be read, then opens its review for a task of `type`. */
export function useSubmitBill(type) {
  const navigation = useNavigation();
  const [createBill] = useCreateBillMutation();

  return async billInput => {
    const bill = await createBill({billInput}).unwrap();
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      navigation.navigate('BillReview', {billId: bill.id, type});
    }
  };
}
