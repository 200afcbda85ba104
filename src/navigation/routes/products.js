import {CategoryScreen} from '../../screens/Category/CategoryScreen';
import {PriceWatchesScreen} from '../../screens/PriceWatches/PriceWatchesScreen';
import {ProductDetailScreen} from '../../screens/ProductDetail/ProductDetailScreen';
import {ReviewsScreen} from '../../screens/Reviews/ReviewsScreen';

export const productRoutes = [
  {
    name: 'ProductDetail',
    component: ProductDetailScreen,
    path: 'products/:productId',
    getId: ({params}) => params.productId,
  },
  {
    name: 'Reviews',
    component: ReviewsScreen,
    path: 'products/:productId/reviews',
  },
  {name: 'Category', component: CategoryScreen, path: 'categories/:category'},
  {name: 'PriceWatches', component: PriceWatchesScreen, path: 'price-alerts'},
];
