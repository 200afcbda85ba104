import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {
  buildCheckout,
  buildCheckoutLine,
} from '../../../test/support/fixtures/shopping';
import {renderScreen} from '../../../test/support/renderScreen';
import {RetailerCheckoutScreen} from './RetailerCheckoutScreen';

function renderCheckout(overrides) {
  mockApi({'GET /checkouts/checkout-1': buildCheckout(overrides)});
  return renderScreen(RetailerCheckoutScreen, {
    params: {checkoutId: 'checkout-1'},
  });
}

it('has no copy bar when the link carries the address', async () => {
  await renderCheckout({prefill: 'items_and_address'});

  await screen.findByTestId('web-view');
  expect(screen.queryByRole('button', {name: /^Copy/})).toBeNull();
});

it('copies an address line with one tap', async () => {
  const {device, user} = await renderCheckout({prefill: 'items'});

  await user.press(await screen.findByRole('button', {name: 'Copy BS1 4DJ'}));

  expect(device.clipboard.copiedTexts).toEqual(['BS1 4DJ']);
});

it('steps to the next line’s product page', async () => {
  const productUrl = 'https://shop.example/products/mug';
  const lines = [buildCheckoutLine(), buildCheckoutLine({productUrl})];
  const {user} = await renderCheckout({prefill: 'none', lines});

  await user.press(await screen.findByRole('button', {name: 'Next item'}));

  expect(screen.getByTestId('web-view')).toHaveProp('source', {
    uri: productUrl,
  });
});

it('does not open the link of a paid checkout', async () => {
  await renderCheckout({status: 'paid'});

  expect(await screen.findByText('Nothing to pay here')).toBeVisible();
});
