import {screen} from '@testing-library/react-native';

import {
  failToConnect,
  mockApi,
  respondWithError,
} from '../../../test/support/fakeApi';
import {buildOrder} from '../../../test/support/fixtures/orders';
import {renderApp} from '../../../test/support/renderApp';
import {renderScreen} from '../../../test/support/renderScreen';
import {OrdersScreen} from './OrdersScreen';

const PLACED_ORDER = buildOrder();
const DELIVERED_ORDER = buildOrder({
  id: 'order-2',
  retailer: {id: 'retailer-2', name: 'Northlight'},
  status: 'delivered',
  deliveredDate: '2027-01-07',
});

function buildPage(...items) {
  return {items, nextCursor: null};
}

it('requests the orders of the selected status', async () => {
  mockApi({
    'GET /orders': ({query}) =>
      buildPage(query.status === 'delivered' ? DELIVERED_ORDER : PLACED_ORDER),
  });
  const {user} = await renderScreen(OrdersScreen);

  await user.press(screen.getByRole('radio', {name: 'Delivered'}));

  expect(await screen.findByText('Northlight')).toBeVisible();
  expect(screen.queryByText('Harbour Home')).toBeNull();
});

it('filters the cached orders when offline', async () => {
  const api = mockApi({
    'GET /orders': buildPage(PLACED_ORDER, DELIVERED_ORDER),
  });
  const {user} = await renderScreen(OrdersScreen);
  await screen.findByText('Harbour Home');
  api.routes['GET /orders'] = failToConnect;

  await user.press(screen.getByRole('radio', {name: 'Delivered'}));

  expect(screen.getByText('Northlight')).toBeVisible();
  expect(screen.queryByText('Harbour Home')).toBeNull();
});

it('opens an order from the list data when offline', async () => {
  mockApi({
    'GET /orders': buildPage(PLACED_ORDER),
    'GET /orders/order-1': failToConnect,
  });
  const {user} = await renderApp({path: 'orders'});

  await user.press(await screen.findByRole('button', {name: /Harbour Home/}));

  expect(screen.getByText('You paid Harbour Home £44.00')).toBeVisible();
});

it('shows the empty state without orders', async () => {
  mockApi({'GET /orders': buildPage()});

  await renderScreen(OrdersScreen);

  expect(await screen.findByText('No orders yet')).toBeVisible();
});

it('shows Retry, not the empty state, after an error', async () => {
  mockApi({'GET /orders': respondWithError(500, 'internal_error')});

  await renderScreen(OrdersScreen);

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
  expect(screen.queryByText('No orders yet')).toBeNull();
});
