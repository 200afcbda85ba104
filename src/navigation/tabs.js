import {BasketScreen} from '../screens/Basket/BasketScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {OrdersScreen} from '../screens/Orders/OrdersScreen';
import {SavingsScreen} from '../screens/Savings/SavingsScreen';
import {YourStoreScreen} from '../screens/YourStore/YourStoreScreen';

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
    name: 'YourStore',
    label: 'Your store',
    icon: 'storefront',
    path: 'store',
    component: YourStoreScreen,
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
  {
    name: 'Savings',
    label: 'Savings',
    icon: 'piggy-bank',
    path: 'savings',
    component: SavingsScreen,
  },
];
