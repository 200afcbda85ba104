import {screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {buildProductCard} from '../../../test/support/fixtures/productDetail';
import {renderScreen} from '../../../test/support/renderScreen';
import {CategoryScreen} from './CategoryScreen';

const FLOOR_LAMP = buildProductCard({id: 'product-2', title: 'Floor lamp'});

function buildPage(items, nextCursor = null) {
  return {items, nextCursor};
}

function renderCategory(listProducts) {
  mockApi({'GET /products': listProducts});
  return renderScreen(CategoryScreen, {
    params: {category: 'Lighting'},
    otherRoutes: ['ProductDetail'],
  });
}

it('opens a product with its card', async () => {
  const {openedRoutes, user} = await renderCategory(buildPage([FLOOR_LAMP]));

  await user.press(await screen.findByRole('button', {name: /Floor lamp/}));

  expect(openedRoutes[0].params.product).toEqual(FLOOR_LAMP);
});

it('requests the selected sort order', async () => {
  const {user} = await renderCategory(({query}) =>
    buildPage(query.sort === 'price_ascending' ? [FLOOR_LAMP] : []),
  );

  await user.press(screen.getByRole('radio', {name: 'Lowest price'}));

  expect(await screen.findByText('Floor lamp')).toBeVisible();
});

it('appends the next page', async () => {
  const {user} = await renderCategory(({query}) =>
    query.cursor
      ? buildPage([FLOOR_LAMP])
      : buildPage([buildProductCard()], 'page-2'),
  );

  await user.press(await screen.findByRole('button', {name: 'Show more'}));

  expect(await screen.findByText('Floor lamp')).toBeVisible();
});

it('shows Retry rather than the empty state after an error', async () => {
  await renderCategory(respondWithError(500, 'internal_error'));

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
  expect(screen.queryByText('Nothing here just now')).toBeNull();
});
