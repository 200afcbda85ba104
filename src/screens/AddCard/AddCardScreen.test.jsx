import {fireEventAsync, screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {buildPaymentSettings} from '../../../test/support/fixtures/fees';
import {renderApp} from '../../../test/support/renderApp';
import {renderScreen} from '../../../test/support/renderScreen';
import {AddCardScreen} from './AddCardScreen';

const SETUP = {id: 'setup-1', url: 'https://gateway.example/cards/1'};
const CONFIRM_ROUTE = 'POST /card-setups/setup-1/confirm';

it('returns to the saved card once the server confirms it', async () => {
  const api = mockApi({
    'GET /payment-method': buildPaymentSettings({
      paymentMethod: null,
      needsPaymentMethod: true,
    }),
    'POST /card-setups': SETUP,
    [CONFIRM_ROUTE]: {isCompleted: false},
  });
  const {user} = await renderApp({path: 'payment-method'});
  await user.press(await screen.findByRole('button', {name: 'Add a card'}));
  const webView = await screen.findByTestId('web-view');
  api.routes[CONFIRM_ROUTE] = {isCompleted: true};
  api.routes['GET /payment-method'] = buildPaymentSettings();

  await fireEventAsync(webView, 'loadEnd');

  expect(
    await screen.findByRole('img', {name: 'Visa ending 4242'}),
  ).toBeVisible();
});

it('opens the card page on Retry after the gateway was unavailable', async () => {
  const api = mockApi({
    'POST /card-setups': respondWithError(503, 'fee_gateway_unavailable'),
  });
  const {user} = await renderScreen(AddCardScreen);
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  api.routes['POST /card-setups'] = SETUP;

  await user.press(retryButton);

  expect(await screen.findByText('gateway.example')).toBeVisible();
});

it('offers Retry when the confirmation fails', async () => {
  mockApi({
    'POST /card-setups': SETUP,
    [CONFIRM_ROUTE]: respondWithError(503, 'fee_gateway_unavailable'),
  });

  await renderScreen(AddCardScreen);

  expect(await screen.findByRole('button', {name: /Retry/})).toBeVisible();
  expect(screen.getByTestId('web-view')).toBeVisible();
});
