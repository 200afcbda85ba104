import {AddCardScreen} from '../../screens/AddCard/AddCardScreen';
import {FeeHistoryScreen} from '../../screens/FeeHistory/FeeHistoryScreen';
import {HowFeesWorkScreen} from '../../screens/HowFeesWork/HowFeesWorkScreen';
import {PaymentMethodScreen} from '../../screens/PaymentMethod/PaymentMethodScreen';

export const feeRoutes = [
  {name: 'AddCard', component: AddCardScreen, path: 'add-card'},
  {
    name: 'PaymentMethod',
    component: PaymentMethodScreen,
    path: 'payment-method',
  },
  {name: 'FeeHistory', component: FeeHistoryScreen, path: 'fees'},
  {name: 'HowFeesWork', component: HowFeesWorkScreen, path: 'how-fees-work'},
];
