import {screen, waitFor} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {
  buildAlternative,
  buildCheckout,
  buildCheckoutLine,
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

function buildTwoLinePage(mugFields, checkoutFields) {
  const mug = buildCheckoutLine({
    offerId: 'offer-2',
    title: 'Mug',
    ...mugFields,
  });
  return buildCheckoutPage(
    buildCheckout({lines: [buildCheckoutLine(), mug], ...checkoutFields}),
  );
}

function buildFailedMugPage(mugFields, failureReason = 'sold_out') {
  return buildTwoLinePage(
    {isFailureCause: true, ...mugFields},
    {
      status: 'failed',
      failureReason,
      hasItemsInBasket: true,
      failedItemIds: ['item-2'],
    },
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
      offerIds: [],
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

  expect(
    await screen.findByText('Kiln vase has just sold out here.'),
  ).toBeVisible();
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

it('reports which line had sold out', async () => {
  const {api, pressButton, user} = await renderCheckouts({
    'GET /checkouts': buildTwoLinePage(),
    [FAILURE_ROUTE]: {},
  });
  await pressButton('Couldn’t buy it');
  await user.press(screen.getByRole('radio', {name: /It had sold out/}));
  await user.press(screen.getByRole('checkbox', {name: 'Mug'}));

  await pressButton('Refund my fee');

  await waitFor(() =>
    expect(api.listRequests(FAILURE_ROUTE)[0].body.offerIds).toEqual([
      'offer-2',
    ]),
  );
});

it.each([
  ['Mug (Blue) has just sold out here.', {variantLabel: 'Blue'}, 'sold_out'],
  ['This shop has only 1 left of Mug.', {stockCount: 1}, 'sold_out'],
  ['Mug now costs more here.', {}, 'price_increased'],
])('names the failed line: %s', async (expectedText, mugFields, reason) => {
  await renderCheckouts({
    'GET /checkouts': buildFailedMugPage(mugFields, reason),
  });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('shows a cached failure that names no line', async () => {
  await renderCheckouts({
    'GET /checkouts': buildTwoLinePage(
      {},
      {status: 'failed', failureReason: 'sold_out'},
    ),
  });

  expect(await screen.findByText(/^At least one of these/)).toBeVisible();
});

it('removes the sold-out item and opens the basket', async () => {
  const {api, pressButton} = await renderCheckouts({
    'GET /checkouts': buildFailedMugPage(),
    'DELETE /basket/items/item-2': null,
  });

  await pressButton('Remove it and buy the rest');

  expect(await screen.findByText('Opened Tabs')).toBeVisible();
  expect(api.listRequests('DELETE /basket/items/item-2')).toHaveLength(1);
});
