import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {buildOrder} from '../../../test/support/fixtures/orders';
import {renderScreen} from '../../../test/support/renderScreen';
import {OrderDetailScreen} from './OrderDetailScreen';

const DELIVERY_ROUTE = 'PUT /orders/order-1/delivery';
const UPDATE_ROUTE = 'PUT /orders/order-1';
const CLOSE_ROUTE = 'POST /orders/order-1/close';

async function renderOrder(overrides) {
  jest.useFakeTimers({
    now: new Date('2027-01-09T12:00:00Z'),
    advanceTimers: true,
  });
  const order = buildOrder(overrides);
  const api = mockApi({
    'GET /orders/order-1': order,
    [DELIVERY_ROUTE]: {...order, arrivalCheckDate: '2027-01-11'},
    [UPDATE_ROUTE]: order,
    [CLOSE_ROUTE]: order,
  });
  const {user} = await renderScreen(OrderDetailScreen, {
    params: {orderId: order.id},
  });
  await screen.findByRole('heading', {name: 'Harbour Home'});
  return {
    user,
    pressButton: name => user.press(screen.getByRole('button', {name})),
    listRequestBodies: route =>
      api.listRequests(route).map(request => request.body),
  };
}

it('does not ask about arrival before the order is due', async () => {
  await renderOrder({
    expectedDate: '2027-01-11',
    arrivalCheckDate: '2027-01-11',
  });

  expect(screen.getByText('Expected by Mon 11 Jan')).toBeVisible();
  expect(screen.queryByText('Has it arrived?')).toBeNull();
});

it('suggests the expected date when the answer comes later', async () => {
  const {pressButton} = await renderOrder();

  await pressButton('Yes, it has');

  expect(
    screen.getByRole('radio', {name: 'Wednesday 6 January'}),
  ).toBeChecked();
});

it('records the chosen delivery date', async () => {
  const {user, pressButton, listRequestBodies} = await renderOrder();
  await pressButton('Yes, it has');

  await user.press(screen.getByRole('radio', {name: 'Thursday 7 January'}));
  await pressButton('It arrived on Thu 7 Jan');

  expect(listRequestBodies(DELIVERY_ROUTE)).toEqual([
    {deliveredDate: '2027-01-07'},
  ]);
});

it('says when it will ask again after Not yet', async () => {
  const {pressButton} = await renderOrder();

  await pressButton('Not yet');

  expect(
    await screen.findByText('We’ll ask again on Mon 11 Jan.'),
  ).toBeVisible();
});

it('counts down the days left of a right', async () => {
  await renderOrder({
    status: 'delivered',
    deliveredDate: '2027-01-07',
    rights: [{kind: 'cancellation', deadlineDate: '2027-01-21'}],
  });

  expect(
    screen.getByText('Cancel by 21 January, no reason needed'),
  ).toBeVisible();
  expect(screen.getByText('12 days left')).toBeVisible();
});

it('saves a corrected amount', async () => {
  const {user, pressButton, listRequestBodies} = await renderOrder();
  await pressButton('Edit order number or amount');

  await user.paste(screen.getByLabelText('Amount paid'), '39.6');
  await pressButton('Save');

  expect(listRequestBodies(UPDATE_ROUTE)).toEqual([
    {orderNumber: 'HH-20417', totalPence: 3960},
  ]);
});

it('closes the order with the chosen reason', async () => {
  const {user, pressButton, listRequestBodies} = await renderOrder();
  await pressButton('Close this order');

  await user.press(screen.getByRole('radio', {name: 'The shop refunded me'}));
  await pressButton('Close order');

  expect(listRequestBodies(CLOSE_ROUTE)).toEqual([{reason: 'refunded'}]);
});
