import {act, screen} from '@testing-library/react-native';

import {
  mockApi,
  neverRespond,
  respondWithError,
} from '../../../test/support/fakeApi';
import {
  buildOffer,
  buildPriceHistory,
  buildPriceWatch,
  buildProductCard,
  buildProductDetail,
} from '../../../test/support/fixtures/productDetail';
import {renderScreen} from '../../../test/support/renderScreen';
import {ProductDetailScreen} from './ProductDetailScreen';

const SECOND_OFFER = buildOffer({
  id: 'offer-2',
  retailer: {id: 'retailer-2', name: 'Harbour Home'},
  pricePence: 5450,
  deliveryPence: 400,
  feePence: 293,
  totalPence: 6143,
});

const EMPTY_SUMMARY = {
  distribution: [],
  hasEnoughReviews: false,
  aspects: [],
  mostPraised: null,
  mainCaveat: null,
};

async function renderProduct({fields, routes, params} = {}) {
  const api = mockApi({
    'GET /products/product-1': buildProductDetail(fields),
    'GET /products/product-1/similar': [],
    'GET /price-watches': [],
    'POST /basket/items': null,
    ...routes,
  });
  const rendered = await renderScreen(ProductDetailScreen, {
    params: {productId: 'product-1', ...params},
    otherRoutes: ['Tabs'],
  });
  return {api, ...rendered};
}

function findAddButton() {
  return screen.findByRole('button', {name: /^Add to basket/});
}

it('shows the card while the detail loads', async () => {
  await renderProduct({
    routes: {'GET /products/product-1': neverRespond},
    params: {product: buildProductCard(), reason: '£21 under budget'},
  });

  expect(
    await screen.findByRole('heading', {name: 'Linden oak table lamp'}),
  ).toBeVisible();
  expect(screen.getByText('£21 under budget')).toBeVisible();
});

it('shows the parts of an offer and when it arrives', async () => {
  await renderProduct({fields: {offers: [SECOND_OFFER]}});

  expect(
    await screen.findByText('£54.50 + £4.00 delivery + £2.93 fee'),
  ).toBeVisible();
  expect(screen.getByText(/Usually arrives by Thu 14 Jan/)).toBeVisible();
});

it('adds the selected offer to the basket', async () => {
  const {api, user} = await renderProduct({
    fields: {offers: [buildOffer(), SECOND_OFFER]},
  });

  await user.press(await screen.findByRole('radio', {name: /Harbour Home/}));
  await user.press(
    screen.getByRole('button', {name: 'Add to basket · £61.43'}),
  );

  await screen.findByText('Added from Harbour Home');
  expect(api.listRequests('POST /basket/items')[0].body).toEqual({
    offerId: 'offer-2',
    quantity: 1,
  });
});

it('adds one item on a double tap', async () => {
  const {api, user} = await renderProduct();
  await screen.findByRole('radio');
  const addButton = screen.getByRole('button', {name: /^Add to basket/});

  await user.press(addButton);
  await screen.findByText(/^Added from/);
  await user.press(addButton);

  expect(api.listRequests('POST /basket/items')).toHaveLength(1);
});

it('confirms an addition with a haptic and a link to the basket', async () => {
  const {device, openedRoutes, user} = await renderProduct();

  await user.press(await findAddButton());
  await user.press(await screen.findByRole('button', {name: 'View basket'}));

  expect(device.haptics.impactCount).toBe(1);
  expect(openedRoutes[0].params.screen).toBe('Basket');
});

it('reports a failed addition', async () => {
  const {user} = await renderProduct({
    routes: {'POST /basket/items': respondWithError(500, 'internal_error')},
  });

  await user.press(await findAddButton());

  expect(await screen.findByText(/Something went wrong/)).toBeVisible();
});

it('selects the next offer when the chosen one has sold out', async () => {
  const {api, user} = await renderProduct({
    routes: {'POST /basket/items': respondWithError(409, 'offer_unavailable')},
  });
  const addButton = await findAddButton();
  api.routes['GET /products/product-1'] = buildProductDetail({
    offers: [SECOND_OFFER, buildOffer({inStock: false})],
  });

  await user.press(addButton);

  expect(
    await screen.findByRole('radio', {name: /Harbour Home/}),
  ).toBeChecked();
});

it('asks for a reason after Not for me', async () => {
  const {user} = await renderProduct();

  await user.press(await screen.findByRole('button', {name: 'Not for me'}));

  expect(await screen.findByText('Tell us why, if you like')).toBeVisible();
});

it('disables Add to basket when offline', async () => {
  const {device} = await renderProduct();
  await findAddButton();

  await act(async () => device.network.simulateConnection(false));

  expect(await findAddButton()).toBeDisabled();
});

it('loads the product on Retry after an error', async () => {
  const {api, user} = await renderProduct({
    routes: {
      'GET /products/product-1': respondWithError(500, 'internal_error'),
    },
  });
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  api.routes['GET /products/product-1'] = buildProductDetail();

  await user.press(retryButton);

  expect(await findAddButton()).toBeEnabled();
});

it('shows the offers of the selected variant', async () => {
  const variants = [
    {label: 'Small', product: buildProductCard()},
    {
      label: 'Large',
      product: buildProductCard({id: 'product-2', totalPence: 6143}),
    },
  ];
  const {user} = await renderProduct({
    fields: {variants},
    routes: {
      'GET /products/product-2': buildProductDetail({
        id: 'product-2',
        variants,
        offers: [SECOND_OFFER],
      }),
    },
  });

  await user.press(await screen.findByRole('radio', {name: 'Large · £61.43'}));

  expect(
    await screen.findByRole('radio', {name: /Harbour Home/}),
  ).toBeChecked();
});

it('selects from many variants in a sheet', async () => {
  const variants = [1, 2, 3, 4, 5, 6, 7].map(number => ({
    label: `${number} seater`,
    product: buildProductCard({
      id: `product-${number}`,
      totalPence: number * 10000,
    }),
  }));
  const {user} = await renderProduct({
    fields: {variants},
    routes: {'GET /products/product-7': neverRespond},
  });

  await user.press(await screen.findByRole('button', {name: '1 seater'}));
  await user.press(await screen.findByRole('radio', {name: /7 seater/}));

  expect(await findAddButton()).toHaveTextContent(/£700.00/);
});

it('offers a restock alert instead of Add to basket when sold out', async () => {
  await renderProduct({
    fields: {totalPence: null, offers: [buildOffer({inStock: false})]},
  });

  expect(
    await screen.findByRole('button', {name: 'Tell me when it’s back'}),
  ).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Add to basket/})).toBeNull();
});

describe('price watch', () => {
  const fields = {priceHistory: buildPriceHistory()};

  it('turns the bell on', async () => {
    const {api, user} = await renderProduct({
      fields,
      routes: {'PUT /price-watches/product-1': null},
    });
    const button = await screen.findByRole('button', {
      name: 'Tell me if the price drops',
    });
    api.routes['GET /price-watches'] = [buildPriceWatch()];

    await user.press(button);

    expect(
      await screen.findByText('We’ll tell you if the price drops.'),
    ).toBeVisible();
    expect(screen.getByRole('switch', {name: 'Price alert'})).toBeChecked();
  });

  it('rolls back when the server refuses', async () => {
    const {api, user} = await renderProduct({
      fields,
      routes: {
        'PUT /price-watches/product-1': respondWithError(
          409,
          'price_watch_limit',
        ),
      },
    });
    const bell = await screen.findByRole('switch', {name: 'Price alert'});
    api.routes['GET /price-watches'] = neverRespond;

    await user.press(bell);

    expect(await screen.findByText(/up to 100 prices/)).toBeVisible();
    expect(bell).not.toBeChecked();
  });
});

describe('review summary', () => {
  it('quotes the main caveat', async () => {
    const mainCaveat = {
      aspect: 'Cable',
      quote: 'The cable is short.',
      reviewCount: 9,
    };
    await renderProduct({
      fields: {reviewScore: 4.8, reviewCount: 212},
      routes: {
        'GET /products/product-1/review-summary': {
          ...EMPTY_SUMMARY,
          hasEnoughReviews: true,
          mainCaveat,
        },
      },
    });

    expect(await screen.findByText('“The cable is short.”')).toBeVisible();
  });

  it('says when there are too few reviews', async () => {
    await renderProduct({
      fields: {reviewScore: 5, reviewCount: 2},
      routes: {'GET /products/product-1/review-summary': EMPTY_SUMMARY},
    });

    expect(await screen.findByText(/too few reviews/)).toBeVisible();
  });
});
