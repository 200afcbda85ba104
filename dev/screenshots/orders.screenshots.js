import {expect, openApp, openLink, test} from '../../test/support/browser';
import {buildOrder} from '../../test/support/fixtures/orders';
import {pressButton, waitForText} from '../../test/support/journeys';
import {callApi, createAccount} from '../../test/support/stack';
import {urls} from '../scripts/addresses';
import {
  captureAllSizes,
  captureScreen,
  failRequests,
  stallRequests,
} from './capture';

test('orders', async ({page}) => {
  const session = await createAccount('past_orders', 'problem_order');
  await openApp(page, {session, path: 'orders'});
  await waitForText(page, 'Has it arrived?');
  await captureAllSizes(page, 'orders');

  await pressButton(page, /Harbour Home/);
  await captureAllSizes(page, 'order-delivered');
  await page.getByText('Close this order').scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-delivered-scrolled');
  await pressButton(page, 'What the law says');
  await captureScreen(page, 'order-rights');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close this order');
  await captureScreen(page, 'order-close');
  await pressButton(page, 'Close order');
  await waitForText(page, 'Reopen this order');
  await page.getByText('You paid').scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-closed');

  await pressButton(page, 'Back');
  await page.getByRole('radio', {name: 'Delivered'}).click();
  await captureScreen(page, 'orders-filter-empty');

  await page.context().setOffline(true);
  await page.getByRole('radio', {name: 'Problem'}).click();
  await captureScreen(page, 'orders-offline');
  await pressButton(page, /Parcel Lane/);
  await captureScreen(page, 'order-problem-offline');
});

test('order arrival', async ({page}) => {
  await openApp(page, {
    session: await createAccount('past_orders'),
    path: 'orders',
  });
  await pressButton(page, /Marlowe/);
  await captureScreen(page, 'order-placed');
  await pressButton(page, 'Edit order number or amount');
  await page.getByLabel('Amount paid').fill('4o');
  await pressButton(page, 'Save');
  await captureScreen(page, 'order-edit-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /Has it arrived/);
  await captureAllSizes(page, 'order-due');
  await pressButton(page, 'Yes, it has');
  await captureAllSizes(page, 'order-delivery-date');
  await stallRequests(page, '/orders');
  await pressButton(page, /It arrived/);
  await captureScreen(page, 'order-delivery-date-submitting');
});

test('order with hard content', async ({page}) => {
  const session = await createAccount('many_orders');
  const firstPage = await callApi('GET /orders', {session});
  const order = buildOrder({
    retailer: {
      id: 'retailer-1',
      name: 'The Northumberland Furniture and Upholstery Company',
    },
    orderNumber: '202-4471902-5583124-GB-WEB-0001',
    lines: [
      {
        ...buildOrder().lines[0],
        title:
          'Alnwick hand-buttoned three-seater Chesterfield sofa in antique oxblood leather with turned mahogany feet',
        variantLabel: '3 seater, oxblood',
        pricePence: 129_900,
        lineTotalPence: 129_900,
      },
    ],
    itemsPence: 129_900,
    adjustmentPence: -6844,
    totalPence: 123_456,
  });
  await page.route(
    url => url.origin === urls.api && url.pathname === '/orders' && !url.search,
    route =>
      route.fulfill({json: {...firstPage, items: [order, ...firstPage.items]}}),
  );
  await openApp(page, {session, path: 'orders'});
  await waitForText(page, 'Alnwick');
  await captureAllSizes(page, 'orders-hard-content');
  await pressButton(page, /Alnwick/);
  await captureAllSizes(page, 'order-hard-content');
});

test('declined fee and a new card', async ({page}) => {
  const session = await createAccount(
    'past_orders',
    'declined_card',
    'refunded_fee',
  );
  await openApp(page, {session, path: 'payment-method'});
  await waitForText(page, 'was declined');
  await captureScreen(page, 'payment-method-declined');
  await pressButton(page, 'Fee history');
  await waitForText(page, 'Card declined');
  await captureScreen(page, 'fee-history-declined');

  await pressButton(page, /was declined/);
  const cardPage = page.getByTitle('Web page').contentFrame();
  await cardPage.getByText('Mastercard ending 4444').click();
  await captureAllSizes(page, 'add-card');
  await pressButton(cardPage, 'Save card');
  await waitForText(page, 'less £2.80 refunded');
  await captureAllSizes(page, 'fee-history');

  await pressButton(page, 'Back');
  await captureAllSizes(page, 'payment-method');
  await pressButton(page, 'Remove card');
  await captureScreen(page, 'payment-method-remove');
  await pressButton(page, 'Remove');
  await waitForText(page, 'No card saved');
  await captureScreen(page, 'payment-method-empty');

  await pressButton(page, 'How fees work');
  await waitForText(page, 'No subscription');
  await captureAllSizes(page, 'how-fees-work');
});

test('no orders or fees', async ({page}) => {
  await openApp(page, {
    session: await createAccount('saved_card'),
    path: 'orders',
  });
  await waitForText(page, 'No orders yet');
  await captureScreen(page, 'orders-empty');

  await openLink(page, 'fees');
  await waitForText(page, 'No fees yet');
  await captureScreen(page, 'fee-history-empty');

  await openLink(page, 'payment-method');
  await waitForText(page, 'Change card');
  await page.context().setOffline(true);
  await captureScreen(page, 'payment-method-offline');
});

const SCREENS = [
  {name: 'orders', path: 'orders'},
  {name: 'order', path: 'orders/1'},
  {name: 'payment-method', path: 'payment-method'},
  {name: 'fee-history', path: 'fees'},
  {name: 'how-fees-work', path: 'how-fees-work'},
  {name: 'add-card', path: 'add-card'},
];
const API_PATHS = ['/orders', '/payment-method', '/fees', '/card-setups'];

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  error: failRequests,
})) {
  test(`order and fee screens, ${state}`, async ({page}) => {
    await Promise.all(API_PATHS.map(path => interceptRequests(page, path)));
    await openApp(page, {session: await createAccount(), path: 'orders'});
    await expect(page.getByRole('radio', {name: 'All'})).toBeVisible();
    for (const {name, path} of SCREENS) {
      await openLink(page, path);
      await captureScreen(page, `${name}-${state}`);
    }
  });
}
