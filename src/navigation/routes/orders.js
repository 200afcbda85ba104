import {OrderDetailScreen} from '../../screens/OrderDetail/OrderDetailScreen';

export const orderRoutes = [
  {
    name: 'OrderDetail',
    component: OrderDetailScreen,
    path: 'orders/:orderId',
    getId: ({params}) => params.orderId,
  },
];
