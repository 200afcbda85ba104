import {screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {buildPaymentSettings} from '../../../test/support/fixtures/fees';
import {renderScreen} from '../../../test/support/renderScreen';
import {PaymentMethodScreen} from './PaymentMethodScreen';

async function openRemovalSheet() {
  const {user} = await renderScreen(PaymentMethodScreen);
  await user.press(await screen.findByRole('button', {name: 'Remove card'}));
  return user;
}

it('leads from a declined fee to adding a card', async () => {
  mockApi({'GET /payment-method': buildPaymentSettings({overduePence: 500})});
  const {user} = await renderScreen(PaymentMethodScreen, {
    otherRoutes: ['AddCard'],
  });

  await user.press(
    await screen.findByRole('button', {name: /£5.00 in fees is unpaid/}),
  );

  expect(screen.getByText('Opened AddCard')).toBeVisible();
});

it('asks for no card when no gateway is configured', async () => {
  mockApi({'GET /payment-method': buildPaymentSettings({paymentMethod: null})});

  await renderScreen(PaymentMethodScreen);

  expect(await screen.findByText('No card needed')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Add a card'})).toBeNull();
});

it('removes the card after confirmation', async () => {
  const api = mockApi({
    'GET /payment-method': buildPaymentSettings(),
    'DELETE /payment-method': null,
  });
  const user = await openRemovalSheet();
  api.routes['GET /payment-method'] = buildPaymentSettings({
    paymentMethod: null,
    needsPaymentMethod: true,
  });

  await user.press(screen.getByRole('button', {name: 'Remove'}));

  expect(await screen.findByText('No card saved')).toBeVisible();
});

it('explains why a card with a pending fee cannot be removed', async () => {
  mockApi({
    'GET /payment-method': buildPaymentSettings(),
    'DELETE /payment-method': respondWithError(409, 'fee_pending'),
  });
  const user = await openRemovalSheet();

  await user.press(screen.getByRole('button', {name: 'Remove'}));

  expect(await screen.findByText(/still a fee to collect/)).toBeVisible();
});
