import {screen} from '@testing-library/react-native';

import {mockApi, neverRespond} from '../../../test/support/fakeApi';
import {
  buildPriceWatch,
  buildProductCard,
} from '../../../test/support/fixtures/productDetail';
import {renderScreen} from '../../../test/support/renderScreen';
import {PriceWatchesScreen} from './PriceWatchesScreen';

it.each([
  ['Down £7.50', {dropPence: 750}],
  ['Back in stock', {isBackInStock: true}],
  ['Sold out', {product: buildProductCard({totalPence: null})}],
  ['No drop yet', {}],
])('shows the status "%s"', async (expected, fields) => {
  mockApi({'GET /price-watches': [buildPriceWatch(fields)]});

  await renderScreen(PriceWatchesScreen);

  expect(await screen.findByText(expected)).toBeVisible();
});

it('removes a watch before the server responds', async () => {
  mockApi({
    'GET /price-watches': [buildPriceWatch()],
    'DELETE /price-watches/product-1': neverRespond,
  });
  const {user} = await renderScreen(PriceWatchesScreen);

  await user.press(await screen.findByRole('button', {name: /^Stop watching/}));

  expect(await screen.findByText('No price alerts yet')).toBeVisible();
});
