import {screen} from '@testing-library/react-native';

import {mockApi} from '../../test/support/fakeApi';
import {buildPaymentSettings} from '../../test/support/fixtures/fees';
import {renderScreen} from '../../test/support/renderScreen';
import {PaymentMethodRow} from './PaymentMethodRow';

const NO_CARD = {paymentMethod: null, needsPaymentMethod: true};

it.each([
  ['£5.00 fee from Visa ending 4242', 500, {}],
  ['Fee from Visa ending 4242', undefined, {}],
  ['No card saved for the £5.00 fee', 500, NO_CARD],
])('shows "%s"', async (expected, feePence, settings) => {
  mockApi({'GET /payment-method': buildPaymentSettings(settings)});

  await renderScreen(() => <PaymentMethodRow feePence={feePence} />);

  expect(await screen.findByText(expected)).toBeVisible();
});
