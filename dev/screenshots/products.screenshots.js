import {expect, openApp, openLink, test} from '../../test/support/browser';
import {callApi, createAccount} from '../../test/support/stack';
import {urls} from '../scripts/addresses';
import {
  captureAllSizes,
  captureScreen,
  failRequests,
  stallRequests,
} from './capture';

async function findProduct(session, category, title) {
  const {items} = await callApi(
    `GET /products?category=${category}&limit=100`,
    {session},
  );
  return items.find(product => product.title.startsWith(title));
}

/** Scrolls until the heading sits just under the screen's header. */
async function scrollToHeading(page, name) {
  await page.getByRole('heading', {name}).evaluate(heading => {
    heading.style.scrollMarginTop = '116px';
    heading.scrollIntoView();
  });
}

/** Replaces fields of a product's detail, for states that the demo catalogue lacks. */
function overrideProduct(page, productId, getFields) {
  return page.route(`${urls.api}/products/${productId}`, async route => {
    const response = await route.fetch();
    const product = await response.json();
    await route.fulfill({response, json: {...product, ...getFields(product)}});
  });
}

test('product detail', async ({page, context}) => {
  const session = await createAccount();
  await openApp(page, {session, path: 'categories/Lighting'});
  const card = page.getByRole('button', {name: /^Linden oak table lamp/});
  await card.waitFor();
  await captureAllSizes(page, 'category');

  await card.click();
  await page.getByText('Most praised').waitFor();
  await captureAllSizes(page, 'product');

  await scrollToHeading(page, /^Compare/);
  await page.getByRole('button', {name: /^Add to basket/}).click();
  await expect(page.getByText('View basket')).toBeVisible();
  await captureAllSizes(page, 'product-added');
  await page.getByText('View basket').waitFor({state: 'hidden'});

  await scrollToHeading(page, 'Price history');
  await captureAllSizes(page, 'product-price-history');

  await stallRequests(page, '/basket/items');
  await scrollToHeading(page, 'More like this');
  await page.getByRole('button', {name: /^Add to basket/}).click();
  await captureScreen(page, 'product-submitting');

  await page.getByRole('button', {name: /^Read \d+ reviews/}).click();
  await page
    .getByText(/, via /)
    .first()
    .waitFor();
  await captureScreen(page, 'reviews');

  await page.getByRole('button', {name: 'Back'}).click();
  await context.setOffline(true);
  await scrollToHeading(page, 'Linden oak table lamp');
  await captureScreen(page, 'product-offline');
});

test('product seeded by its card', async ({page}) => {
  await openApp(page, {
    session: await createAccount(),
    path: 'categories/Lighting',
  });
  await stallRequests(page, '/products/');
  await page.getByRole('button', {name: /^Linden oak table lamp/}).click();
  await captureScreen(page, 'product-seeded-loading');

  await page.getByRole('button', {name: 'Back'}).click();
  await failRequests(page, '/products/');
  await page.getByRole('button', {name: /^Arc floor lamp/}).click();
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'product-seeded-error');
});

test('product edge cases', async ({page}) => {
  const session = await createAccount();
  const planter = await findProduct(session, 'Home', 'Grove terracotta');
  const [soldOut, longTitled] = await callApi(
    `GET /products/${planter.id}/similar`,
    {session},
  );
  await openApp(page, {session, path: `products/${planter.id}`});
  await page.getByLabel('Options').getByRole('radio').last().click();
  await page.getByText('Price history').waitFor();
  await captureScreen(page, 'product-variants');

  await page.getByRole('button', {name: 'Not for me'}).click();
  await captureScreen(page, 'product-dislike');
  await page.getByRole('button', {name: 'Hide this product'}).click();
  await expect(page.getByText('Not for you?')).toBeHidden();
  await captureScreen(page, 'product-disliked');

  await overrideProduct(page, soldOut.id, () => ({
    totalPence: null,
    offers: [],
    priceHistory: null,
  }));
  await openLink(page, `products/${soldOut.id}`);
  await page.getByText('Sold out everywhere').waitFor();
  await page.getByRole('button', {name: 'Tell me when it’s back'}).click();
  await page.getByText('See alerts').waitFor();
  await captureScreen(page, 'product-sold-out');
  await page.getByText('See alerts').waitFor({state: 'hidden'});

  await overrideProduct(page, longTitled.id, ({offers}) => ({
    title:
      'Hand-finished extra-large frost-proof glazed planter with saucer and stand, set of three',
    imageUrl: null,
    imageUrls: [],
    condition: 'refurbished',
    variants: [
      {label: 'Extra large, with saucer and stand', product: longTitled},
      {label: 'Extra large, planter only', product: planter},
    ],
    reviewCount: 0,
    offers: offers.map((offer, index) => ({
      ...offer,
      retailer: {
        ...offer.retailer,
        name: `${offer.retailer.name} Garden Clearance Outlet`,
      },
      pricePence: 112577,
      deliveryPence: 5000,
      feePence: 5879,
      totalPence: 123456,
      inStock: index === 0,
    })),
  }));
  await openLink(page, `products/${longTitled.id}`);
  await page.getByText('Refurbished').waitFor();
  await captureAllSizes(page, 'product-hard-content');

  await page.getByRole('button', {name: /^Extra large/}).click();
  await captureScreen(page, 'product-variant-sheet');
});

test('product screens: empty', async ({page}) => {
  const session = await createAccount();
  await openApp(page, {session, path: 'price-alerts'});
  await page.getByText('No price alerts yet').waitFor();
  await captureScreen(page, 'price-alerts-empty');

  await openLink(page, 'categories/Stamps');
  await page.getByText('Nothing here just now').waitFor();
  await captureScreen(page, 'category-empty');
});

test('price alerts', async ({page, context}) => {
  await openApp(page, {
    session: await createAccount('lived_in'),
    path: 'price-alerts',
  });
  await page
    .getByText(/^Down £/)
    .first()
    .waitFor();
  await captureAllSizes(page, 'price-alerts');

  await context.setOffline(true);
  await captureScreen(page, 'price-alerts-offline');
});

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  error: failRequests,
})) {
  test(`product screens: ${state}`, async ({page}) => {
    await interceptRequests(page, '/products');
    await interceptRequests(page, '/price-watches');
    await openApp(page, {session: await createAccount(), path: 'price-alerts'});
    await page.getByRole('heading', {name: 'Price alerts'}).waitFor();
    await captureScreen(page, `price-alerts-${state}`);

    for (const [name, path] of Object.entries({
      category: 'categories/Lighting',
      product: 'products/1',
      reviews: 'products/1/reviews',
    })) {
      await openLink(page, path);
      await captureScreen(page, `${name}-${state}`);
    }
  });
}
