import {expect, openApp, openLink, test} from '../../test/support/browser';
import {pressButton} from '../../test/support/journeys';
import {callApi, createAccount} from '../../test/support/stack';
import {urls} from '../scripts/addresses';
import {
  captureAllSizes,
  captureScreen,
  failRequests,
  stallRequests,
} from './capture';

function getCard(page, retailerName) {
  return page.getByRole('group', {name: `${retailerName} checkout`});
}

async function closeSheet(page) {
  await pressButton(page.getByRole('dialog'), 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openBasket(page, ...scenarios) {
  const session = await createAccount(...scenarios);
  await callApi('POST /addresses', {
    session,
    body: {
      recipientName: 'Jo Reed',
      line1: '2 Mill Lane',
      city: 'York',
      postcode: 'YO1 7HH',
    },
  });
  await openApp(page, {session, path: 'basket'});
  await expect(page.getByText('Prepare checkouts')).toBeVisible();
}

async function approveBasket(page) {
  await pressButton(page, 'Prepare checkouts');
  await pressButton(page, /^Approve and pay/);
}

test('basket and saving', async ({page, context}) => {
  await openBasket(page, 'two_retailer_basket');
  await captureAllSizes(page, 'basket');

  await pressButton(page, /on the same things/);
  await captureScreen(page, 'basket-saving');
  await pressButton(page, /^Switch and save/);
  await expect(page.getByText('Undo')).toBeVisible();
  await captureScreen(page, 'basket-saving-applied');

  await context.setOffline(true);
  await captureScreen(page, 'basket-offline');
});

test('approval sheet', async ({page, context}) => {
  await openBasket(page, 'two_retailer_basket');
  await pressButton(page, 'Prepare checkouts');
  await captureScreen(page, 'approval-no-card');

  await pressButton(page, 'Add a card to continue');
  await pressButton(page.frameLocator('iframe[title="Web page"]'), 'Save card');
  await expect(page.getByText(/^Approve and pay/)).toBeVisible();
  await captureAllSizes(page, 'approval');

  await pressButton(page, /1 Example Street/);
  await page.getByRole('radio', {name: 'Northlight'}).click();
  await page.getByRole('radio', {name: 'Jo Reed'}).click();
  await captureScreen(page, 'approval-address');
  await pressButton(page, 'Done');

  await context.setOffline(true);
  await captureScreen(page, 'approval-offline');
  await context.setOffline(false);

  await failRequests(page, '/checkouts/prepare');
  await pressButton(page, /^Approve and pay/);
  await captureScreen(page, 'approval-error');

  await stallRequests(page, '/checkouts/prepare');
  await pressButton(page, /^Approve and pay/);
  await captureScreen(page, 'approval-submitting');
});

test('basket edge cases', async ({page}) => {
  await openBasket(page, 'saved_card', 'edge_case_basket', 'stale_offer');
  await captureAllSizes(page, 'basket-edge-cases');

  await approveBasket(page);
  await expect(page.getByText(/^Your total is now/)).toBeVisible();
  await captureAllSizes(page, 'approval-price-changed');

  await pressButton(page, /^Approve and pay/);
  await expect(page.getByText('Ready', {exact: true})).toHaveCount(2);
  await captureAllSizes(page, 'checkouts-edge-cases');
});

test('full basket', async ({page}) => {
  await openBasket(page, 'saved_card', 'full_basket');
  await captureScreen(page, 'basket-full');

  await pressButton(page, /on the same things/);
  await captureScreen(page, 'basket-full-saving');
  await closeSheet(page);

  await pressButton(page, 'Prepare checkouts');
  await captureScreen(page, 'approval-full');
  await pressButton(page, /^Approve and pay/);
  // The fifth holds the demo product that sells out at checkout.
  await expect(page.getByText('Ready', {exact: true})).toHaveCount(4);
  await getCard(page, 'Marlowe & Finch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'checkouts-full');
});

test('checkout list', async ({page, context}) => {
  await openBasket(
    page,
    'saved_card',
    'two_retailer_basket',
    'sold_out_at_checkout',
  );
  await approveBasket(page);

  await pressButton(getCard(page, 'Northlight'), 'Open');
  await pressButton(page, 'Copy Sam Taylor');
  await captureScreen(page, 'retailer-checkout');

  await pressButton(page, 'Close');
  await expect(page.getByText('Did you pay?')).toBeVisible();
  await captureAllSizes(page, 'checkout-payment');
  await page.getByLabel('Amount paid').fill('');
  await pressButton(page, 'Yes, I paid');
  await captureScreen(page, 'checkout-payment-invalid');
  await page.getByLabel('Amount paid').fill('56');
  await pressButton(page, 'Yes, I paid');
  await expect(page.getByText('One left to pay')).toBeVisible();
  await captureAllSizes(page, 'checkouts');

  await pressButton(getCard(page, 'Harbour Home'), 'Couldn’t buy it');
  await page.getByRole('radio', {name: 'It had sold out'}).click();
  await captureScreen(page, 'checkout-failure');
  await pressButton(page, 'I just changed my mind');
  await captureScreen(page, 'checkout-removal');
  await closeSheet(page);

  await context.setOffline(true);
  await captureScreen(page, 'checkouts-offline');
  await context.setOffline(false);

  await pressButton(page, 'Back');
  await page.getByText(/^Switch to/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'basket-restored-item');
});

test('sold-out line', async ({page}) => {
  await openBasket(
    page,
    'saved_card',
    'every_route_basket',
    'sold_out_at_checkout',
  );
  await approveBasket(page);
  const removeButton = page.getByText('Remove it and buy the rest');
  await removeButton.scrollIntoViewIfNeeded();
  await captureAllSizes(page, 'checkouts-sold-out-line');

  await pressButton(getCard(page, 'Marlowe & Finch'), 'Couldn’t buy it');
  await page.getByRole('radio', {name: 'It had sold out'}).click();
  await page.getByRole('checkbox', {name: 'Moss linen notebook'}).click();
  await captureAllSizes(page, 'checkout-failure-lines');
  await closeSheet(page);

  await removeButton.click();
  await expect(page.getByText('Prepare checkouts')).toBeVisible();
  await captureScreen(page, 'basket-after-sold-out-line');
});

test('product page checkout', async ({page}) => {
  await openBasket(page, 'saved_card', 'every_route_basket');
  await approveBasket(page);
  await expect(page.getByText('Ready', {exact: true})).toHaveCount(4);
  await getCard(page, 'Marlowe & Finch').scrollIntoViewIfNeeded();
  await captureScreen(page, 'checkouts-product-pages');

  await pressButton(getCard(page, 'Marlowe & Finch'), 'Open');
  await expect(page.getByText('Next item')).toBeVisible();
  await captureAllSizes(page, 'retailer-product-page');
});

test('preparing checkouts', async ({page}) => {
  await page.route(`${urls.api}/checkouts*`, async route => {
    const response = await route.fetch();
    const body = await response.text();
    await route.fulfill({
      response,
      body: body.replaceAll('"ready"', '"preparing"'),
    });
  });
  await openBasket(page, 'saved_card', 'two_retailer_basket');
  await approveBasket(page);
  await expect(page.getByText('Two left to pay')).toBeVisible();
  await captureScreen(page, 'checkouts-preparing');
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

for (const [state, interceptRequests] of [
  ['empty', () => {}],
  ['loading', stallRequests],
  ['error', failRequests],
]) {
  test(`${state} basket and checkouts`, async ({page}) => {
    await interceptRequests(page, '/basket');
    await interceptRequests(page, '/checkouts');
    await openApp(page, {session: await createAccount(), path: 'basket'});
    await expect(page.getByRole('heading', {name: 'Basket'})).toBeVisible();
    await captureScreen(page, `basket-${state}`);

    await openLink(page, 'checkouts');
    await captureScreen(page, `checkouts-${state}`);
  });
}
