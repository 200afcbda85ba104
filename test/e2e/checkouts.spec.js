import {expect, openApp, test} from '../support/browser';
import {createAccount} from '../support/stack';

test('prepares a checkout on every route, and records a payment', async ({
  page,
}) => {
  const session = await createAccount('saved_card', 'every_route_basket');
  const site = page.frameLocator('iframe[title="Web page"]');
  const orderSummary = site.getByRole('list', {name: 'Order summary'});
  const getButton = name => page.getByRole('button', {name, exact: true});
  const getCard = name => page.getByRole('group', {name: `${name} checkout`});

  function openRetailer(name) {
    return getCard(name).getByRole('button', {name: 'Open'}).click();
  }

  async function closeWithoutPaying() {
    await getButton('Close').click();
    await getButton('Not yet').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  async function expectAddressFilled() {
    await expect(site.getByLabel('Last name')).toHaveValue('Taylor');
    await expect(site.getByLabel('Address', {exact: true})).toHaveValue(
      '1 Example Street',
    );
    await expect(site.getByLabel('Postcode')).toHaveValue('BS1 4DJ');
  }

  await openApp(page, {session, path: 'basket'});
  await getButton('Prepare checkouts').click();
  await page.getByRole('button', {name: /^Approve and pay/}).click();

  await test.step('WooCommerce has the items, and the address can be copied', async () => {
    await openRetailer('Northlight');
    await expect(orderSummary).toContainText('Linden oak table lamp');
    await expect(getButton('Copy 1 Example Street')).toBeVisible();
    await closeWithoutPaying();
  });

  await test.step('UCP has the items and the address', async () => {
    await openRetailer('Fettle');
    await expect(orderSummary).toContainText('Fjord stoneware mug');
    await expect(orderSummary).toContainText('£28.00');
    await expectAddressFilled();
    await closeWithoutPaying();
  });

  await test.step('each product page opens, and the address can be copied', async () => {
    await openRetailer('Marlowe & Finch');
    await expect(
      site.getByRole('heading', {name: 'Moss linen notebook'}),
    ).toBeVisible();
    await getButton('Next item').click();
    await expect(
      site.getByRole('heading', {name: 'Line indoor watering can'}),
    ).toBeVisible();
    await expect(getButton('Copy 1 Example Street')).toBeVisible();
    await closeWithoutPaying();
  });

  await test.step('Shopify has the items and the address', async () => {
    await openRetailer('Harbour Home');
    await expect(orderSummary).toContainText('Kiln stoneware vase');
    await expectAddressFilled();
  });

  await test.step('confirming the payment creates an order', async () => {
    await getButton('Close').click();
    await page.getByLabel('Order number (optional)').fill('HH-20417');
    await getButton('Yes, I paid').click();
    await getCard('Harbour Home')
      .getByRole('button', {name: 'View order'})
      .click();
    await expect(page.getByText('HH-20417')).toBeVisible();
  });
});

test('shows the total, terms and approve button without a scroll on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  const session = await createAccount('saved_card', 'two_retailer_basket');
  await openApp(page, {session, path: 'basket'});

  await page.getByRole('button', {name: 'Prepare checkouts'}).click();

  for (const text of [
    '£105.00',
    'asking us to start now',
    'Approve and pay £5.00 fee',
  ]) {
    await expect(page.getByRole('dialog').getByText(text)).toBeInViewport({
      ratio: 1,
    });
  }
});
