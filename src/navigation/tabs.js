import {BasketScreen} from '../screens/Basket/BasketScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {OrdersScreen} from '../screens/Orders/OrdersScreen';

/** An unselected tab shows the `-outline` variant of its icon. */
export const tabs = [
  {
    name: 'Home',
    label: 'Home',
    icon: 'home-variant',
    path: 'home',
    component: HomeScreen,
  },
  {
    name: 'Basket',
    label: 'Basket',
    icon: 'shopping',
    path: 'basket',
    component: BasketScreen,
  },
  {
    name: 'Orders',
    label: 'Orders',
    icon: 'archive',
    path: 'orders',
    component: OrdersScreen,
  },
];
