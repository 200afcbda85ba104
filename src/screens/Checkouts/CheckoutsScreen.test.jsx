import {screen, waitFor} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {
  buildAlternative,
  buildCheckout,
  buildCheckoutPage,
} from '../../../test/support/fixtures/shopping';
import {renderScreen} from '../../../test/support/renderScreen';
import {CheckoutsScreen} from './CheckoutsScreen';

const PAYMENT_ROUTE = 'POST /checkouts/checkout-1/payment';
const FAILURE_ROUTE = 'POST /checkouts/checkout-1/failure';
const REMOVAL_ROUTE = 'DELETE /checkouts/checkout-1';

async function renderCheckouts(routes) {
  const api = mockApi({'GET /checkouts': buildCheckoutPage(), ...routes});
  const {user} = await renderScreen(CheckoutsScreen, {otherRoutes: ['Tabs']});
  const pressButton = async name =>
    user.press(await screen.findByRole('button', {name}));
  return {api, pressButton, user};
}

function buildFailedPage() {
  return buildCheckoutPage(
    buildCheckout({
      status: 'failed',
      failureReason: 'sold_out',
      refundPence: 220,
      alternative: buildAlternative(),
    }),
  );
}

it('records a payment with a corrected amount and an order number', async () => {
  const {api, pressButton, user} = await renderCheckouts({[PAYMENT_ROUTE]: {}});
  await pressButton('I paid');
  await user.paste(screen.getByLabelText('Amount paid'), '39.5');
  await user.paste(screen.getByLabelText('Order number (optional)'), ' HH-1 ');

  await pressButton('Yes, I paid');

  await waitFor(() =>
    expect(api.listRequests(PAYMENT_ROUTE)[0].body).toEqual({
      totalPence: 3950,
      orderNumber: 'HH-1',
    }),
  );
});

it('keeps the typed order number when saving fails', async () => {
  const {pressButton, user} = await renderCheckouts({
    [PAYMENT_ROUTE]: respondWithError(500, 'internal_error'),
  });
  await pressButton('I paid');
  await user.paste(screen.getByLabelText('Order number (optional)'), 'HH-1');

  await pressButton('Yes, I paid');

  expect(await screen.findByText(/Something went wrong/)).toBeVisible();
  expect(screen.getByDisplayValue('HH-1')).toBeVisible();
});

it('reports the selected failure reason', async () => {
  const {api, pressButton, user} = await renderCheckouts({[FAILURE_ROUTE]: {}});
  await pressButton('Couldn’t buy it');
  await user.press(screen.getByRole('radio', {name: /The price was higher/}));

  await pressButton('Refund my fee');

  await waitFor(() =>
    expect(api.listRequests(FAILURE_ROUTE)[0].body).toEqual({
      reason: 'price_increased',
    }),
  );
});

it('says that the fee is not refunded before removing a checkout', async () => {
  const {api, pressButton} = await renderCheckouts({[REMOVAL_ROUTE]: null});

  await pressButton('Remove');

  expect(screen.getByText(/Our fee isn’t refunded/)).toBeVisible();
  expect(api.listRequests(REMOVAL_ROUTE)).toEqual([]);
});

it('shows the empty state after the last checkout is removed', async () => {
  const {api, pressButton} = await renderCheckouts({[REMOVAL_ROUTE]: null});
  await pressButton('Remove');
  api.routes['GET /checkouts'] = {...buildCheckoutPage(), items: []};

  await pressButton('Remove without a refund');

  expect(await screen.findByText('Nothing to pay')).toBeVisible();
});

it('shows a failed checkout’s reason and refund', async () => {
  await renderCheckouts({'GET /checkouts': buildFailedPage()});

  expect(await screen.findByText('This has just sold out here.')).toBeVisible();
  expect(screen.getByText('We’ve refunded £2.20 of your fee.')).toBeVisible();
});

it('opens the basket after switching to the next-best retailer', async () => {
  const {pressButton} = await renderCheckouts({
    'GET /checkouts': buildFailedPage(),
    'POST /basket/moves': null,
  });

  await pressButton('Switch to Northlight for £44.10');

  expect(await screen.findByText('Opened Tabs')).toBeVisible();
});
