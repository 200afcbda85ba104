import {act, screen} from '@testing-library/react-native';

import {
  mockApi,
  neverRespond,
  respondWithError,
} from '../../../test/support/fakeApi';
import {buildAddress} from '../../../test/support/fixtures/account';
import {buildPaymentSettings} from '../../../test/support/fixtures/fees';
import {
  buildBasket,
  buildBasketGroup,
  buildBasketItem,
} from '../../../test/support/fixtures/shopping';
import {renderApp} from '../../../test/support/renderApp';
import {renderScreen} from '../../../test/support/renderScreen';
import {BasketScreen} from './BasketScreen';

const PREPARE_ROUTE = 'POST /checkouts/prepare';

async function openApprovalSheet(routes) {
  const api = mockApi({
    'GET /basket': buildBasket(),
    'GET /payment-method': buildPaymentSettings(),
    [PREPARE_ROUTE]: {},
    ...routes,
  });
  const {user, device} = await renderScreen(BasketScreen, {
    otherRoutes: ['AddCard', 'Checkouts'],
  });
  await user.press(
    await screen.findByRole('button', {name: 'Prepare checkouts'}),
  );
  return {api, device, user};
}

function getApproveButton() {
  return screen.getByRole('button', {name: /^Approve and pay/});
}

it('ignores a second tap while approving', async () => {
  const {api, user} = await openApprovalSheet({[PREPARE_ROUTE]: neverRespond});

  await user.press(getApproveButton());
  await user.press(getApproveButton());

  expect(api.listRequests(PREPARE_ROUTE)).toHaveLength(1);
});

it('retries with the same idempotency key', async () => {
  const {api, user} = await openApprovalSheet({
    [PREPARE_ROUTE]: respondWithError(500, 'internal_error'),
  });
  await user.press(getApproveButton());
  await screen.findByText(/Something went wrong/);
  api.routes[PREPARE_ROUTE] = {};

  await user.press(getApproveButton());

  await screen.findByText('Opened Checkouts');
  const [firstKey, secondKey] = api
    .listRequests(PREPARE_ROUTE)
    .map(({headers}) => headers['idempotency-key']);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

it('names the item whose price changed', async () => {
  const items = [buildBasketItem({pricePence: 4400})];
  const quote = buildBasket({
    groups: [buildBasketGroup({items})],
    totalPence: 5040,
  });
  const {api, user} = await openApprovalSheet({
    [PREPARE_ROUTE]: respondWithError(409, 'price_changed', {quote}),
  });
  api.routes['GET /basket'] = neverRespond;

  await user.press(getApproveButton());

  expect(
    await screen.findByText(/Kiln vase was £40.00 and is now £44.00/),
  ).toBeVisible();
});

it('selects an address that was added from the sheet', async () => {
  const newAddress = buildAddress({
    id: 'address-2',
    recipientName: 'Jo Reed',
    isDefault: false,
  });
  const api = mockApi({
    'GET /basket': buildBasket(),
    'GET /payment-method': buildPaymentSettings(),
    'GET /addresses': [buildAddress()],
    'POST /addresses': newAddress,
  });
  const {user} = await renderApp({path: 'basket'});
  for (const name of [
    'Prepare checkouts',
    /1 Example Street/,
    'Add an address',
  ]) {
    await user.press(await screen.findByRole('button', {name}));
  }
  await user.paste(await screen.findByLabelText('Who it’s for'), 'Jo Reed');
  await user.paste(screen.getByLabelText('Address line 1'), '2 Mill Lane');
  await user.paste(screen.getByLabelText('Town or city'), 'York');
  await user.paste(screen.getByLabelText('Postcode'), 'YO1 7HH');
  api.routes['GET /addresses'] = [buildAddress(), newAddress];

  await user.press(screen.getByRole('button', {name: 'Save address'}));

  expect(
    await screen.findByRole('radio', {name: /Jo Reed/, checked: true}),
  ).toBeVisible();
});

it('sends one retailer’s parcel to a gift address', async () => {
  const giftGroup = buildBasketGroup({
    retailer: {id: 'retailer-2', name: 'Northlight'},
  });
  const {api, user} = await openApprovalSheet({
    'GET /basket': buildBasket({groups: [buildBasketGroup(), giftGroup]}),
    'GET /addresses': [
      buildAddress(),
      buildAddress({
        id: 'address-2',
        recipientName: 'Jo Reed',
        isDefault: false,
      }),
    ],
  });
  await user.press(screen.getByRole('button', {name: /1 Example Street/}));
  await user.press(screen.getByRole('radio', {name: 'Northlight'}));
  await user.press(await screen.findByRole('radio', {name: /Jo Reed/}));
  await user.press(screen.getByRole('button', {name: 'Done'}));

  await user.press(getApproveButton());

  await screen.findByText('Opened Checkouts');
  expect(api.listRequests(PREPARE_ROUTE)[0].body).toEqual({
    approvedTotalPence: 4620,
    addressIdByRetailerId: {
      'retailer-1': 'address-1',
      'retailer-2': 'address-2',
    },
  });
});

it('asks for a card before approval when none is saved', async () => {
  const {user} = await openApprovalSheet({
    'GET /payment-method': buildPaymentSettings({
      paymentMethod: null,
      needsPaymentMethod: true,
    }),
  });

  await user.press(
    await screen.findByRole('button', {name: 'Add a card to continue'}),
  );

  expect(await screen.findByText('Opened AddCard')).toBeVisible();
});

it('disables the approve button when offline', async () => {
  const {device} = await openApprovalSheet();

  await act(async () => device.network.simulateConnection(false));

  expect(getApproveButton()).toBeDisabled();
  expect(
    screen.getByText('You’re offline. Reconnect to approve.'),
  ).toBeVisible();
});
