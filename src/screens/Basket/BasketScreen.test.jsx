import {act, screen, waitFor} from '@testing-library/react-native';

import {
  mockApi,
  neverRespond,
  respondWithError,
} from '../../../test/support/fakeApi';
import {
  buildAlternative,
  buildBasket,
  buildBasketGroup,
  buildBasketItem,
  buildCheckoutPage,
  buildSaving,
} from '../../../test/support/fixtures/shopping';
import {renderApp} from '../../../test/support/renderApp';
import {renderScreen} from '../../../test/support/renderScreen';
import {BasketScreen} from './BasketScreen';

function buildBasketWithItem(overrides) {
  return buildBasket({
    groups: [buildBasketGroup({items: [buildBasketItem(overrides)]})],
  });
}

function findButton(name) {
  return screen.findByRole('button', {name});
}

it('keeps unpaid checkouts reachable from an empty basket', async () => {
  mockApi({
    'GET /basket': buildBasket({groups: []}),
    'GET /checkouts': buildCheckoutPage(),
  });
  const {user} = await renderScreen(BasketScreen, {otherRoutes: ['Checkouts']});
  await screen.findByText('Nothing yet; ask for ideas');

  await user.press(await findButton(/1 checkout left to pay/));

  expect(await screen.findByText('Opened Checkouts')).toBeVisible();
});

it('opens Your store from an empty basket', async () => {
  mockApi({'GET /basket': buildBasket({groups: []})});
  const {user} = await renderApp({path: 'basket'});

  await user.press(await findButton('Browse your store'));

  expect(
    await screen.findByRole('heading', {name: 'Your store'}),
  ).toBeVisible();
});

it('shows a new quantity before the server responds', async () => {
  mockApi({
    'GET /basket': buildBasket(),
    'PATCH /basket/items/item-1': neverRespond,
  });
  const {user} = await renderScreen(BasketScreen);

  await user.press(await findButton('One more Kiln vase'));
  await user.press(await findButton('One more Kiln vase'));

  expect(screen.getByLabelText('Quantity 3')).toBeVisible();
});

it.each([
  ['One more Kiln vase', 'PATCH /basket/items/item-1'],
  ['Remove Kiln vase', 'DELETE /basket/items/item-1'],
])('rolls back "%s" with a message when it fails', async (label, route) => {
  const api = mockApi({
    'GET /basket': buildBasket(),
    [route]: respondWithError(500, 'internal_error'),
  });
  const {user} = await renderScreen(BasketScreen);
  const button = await findButton(label);
  api.routes['GET /basket'] = neverRespond;

  await user.press(button);

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Quantity 1')).toBeVisible();
});

it('names the limit at the maximum quantity', async () => {
  mockApi({'GET /basket': buildBasketWithItem({quantity: 10})});
  const {user} = await renderScreen(BasketScreen);

  await user.press(await findButton('One more Kiln vase'));

  expect(
    screen.getByText('You can add up to 10 of each item.'),
  ).toBeOnTheScreen();
});

it('keeps the next line when Remove is tapped twice', async () => {
  const items = [
    buildBasketItem(),
    buildBasketItem({id: 'item-2', title: 'Oak lamp'}),
  ];
  mockApi({
    'GET /basket': buildBasket({groups: [buildBasketGroup({items})]}),
    'DELETE /basket/items/item-1': neverRespond,
  });
  const {user} = await renderScreen(BasketScreen);
  const removeButton = await findButton('Remove Kiln vase');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await user.press(removeButton);
  await user.press(await findButton('Remove Oak lamp'));
  clock.mockRestore();

  expect(screen.getByText('Oak lamp')).toBeVisible();
});

it('adds a removed item again on Undo', async () => {
  const api = mockApi({
    'GET /basket': buildBasket(),
    'DELETE /basket/items/item-1': null,
    'POST /basket/items': null,
  });
  const {user} = await renderScreen(BasketScreen);
  await user.press(await findButton('Remove Kiln vase'));

  await user.press(await findButton('Undo'));

  await waitFor(() =>
    expect(api.listRequests('POST /basket/items')[0].body).toEqual({
      offerId: 'offer-1',
      quantity: 1,
    }),
  );
});

it('says that a saving would arrive later', async () => {
  mockApi({'GET /basket': buildBasket({saving: buildSaving()})});
  const {user} = await renderScreen(BasketScreen);

  await user.press(await findButton(/from Northlight, arriving later/));

  expect(screen.getByText(/Arrives later: Thu 14 Jan/)).toBeVisible();
});

it('applies a saving with one tap and reverses it on Undo', async () => {
  const api = mockApi({
    'GET /basket': buildBasket({saving: buildSaving()}),
    'POST /basket/moves': null,
  });
  const {user} = await renderScreen(BasketScreen);
  const switchButton = await findButton('Switch');
  api.routes['GET /basket'] = buildBasket({totalPence: 4410});

  await user.press(switchButton);
  await user.press(await findButton('Undo'));

  await waitFor(() =>
    expect(
      api.listRequests('POST /basket/moves').flatMap(({body}) => body.moves),
    ).toEqual([
      {fromOfferId: 'offer-1', toOfferId: 'offer-2', quantity: 1},
      {fromOfferId: 'offer-2', toOfferId: 'offer-1', quantity: 1},
    ]),
  );
});

it('offers another shop for a sold-out item', async () => {
  mockApi({
    'GET /basket': buildBasketWithItem({
      isAvailable: false,
      inStock: false,
      alternative: buildAlternative(),
    }),
  });
  await renderScreen(BasketScreen);

  expect(await screen.findByText(/Sold out here/)).toBeVisible();
  expect(await findButton('Switch to Northlight for £44.10')).toBeEnabled();
});

it('disables Prepare checkouts when offline', async () => {
  mockApi({'GET /basket': buildBasket()});
  const {device} = await renderScreen(BasketScreen);
  const button = await findButton('Prepare checkouts');

  await act(async () => device.network.simulateConnection(false));

  expect(button).toBeDisabled();
});
