import {CheckoutsScreen} from '../../screens/Checkouts/CheckoutsScreen';
import {RetailerCheckoutScreen} from '../../screens/RetailerCheckout/RetailerCheckoutScreen';

export const shoppingRoutes = [
  {name: 'Checkouts', component: CheckoutsScreen, path: 'checkouts'},
  {
    name: 'RetailerCheckout',
    component: RetailerCheckoutScreen,
    path: 'checkouts/:checkoutId',
  },
];
