import {expect, openApp, openLink, test} from '../../test/support/browser';
import {buildPick, buildStore} from '../../test/support/fixtures/taste';
import {pressButton} from '../../test/support/journeys';
import {createAccount} from '../../test/support/stack';
import {
  captureAllSizes,
  captureScreen,
  failRequests,
  stallRequests,
  stubResponse,
} from './capture';

async function chooseFirstProduct(page, pairNumber) {
  await expect(
    page.getByRole('heading', {name: `${pairNumber} of 12`}),
  ).toBeVisible();
  await page
    .getByRole('group', {name: 'Choose one'})
    .getByRole('button')
    .first()
    .click();
}

test('taste test', async ({page}) => {
  await openApp(page, {session: await createAccount(), path: 'store'});
  await expect(page.getByText('A shop that’s just for you')).toBeVisible();
  await captureScreen(page, 'store-before-test');

  await pressButton(page, 'Take the taste test');
  await chooseFirstProduct(page, 1);
  await captureAllSizes(page, 'taste-test');

  for (let pairNumber = 2; pairNumber <= 12; pairNumber += 1) {
    await chooseFirstProduct(page, pairNumber);
  }
  await expect(page.getByText('Your style is')).toBeVisible();
  await captureAllSizes(page, 'taste-result');

  await pressButton(page, 'See your store');
  await expect(page.getByText(/^24 picks/)).toBeVisible();
  await captureScreen(page, 'store-first-batch');

  await failRequests(page, '/taste-test/next-pairs');
  await openLink(page, 'taste-test');
  await chooseFirstProduct(page, 1);
  await captureScreen(page, 'taste-test-answer-failed');
});

test('your store and your taste', async ({page, context}) => {
  await openApp(page, {
    session: await createAccount('taste_test_completed'),
    path: 'store',
  });
  await expect(page.getByText(/^24 picks/)).toBeVisible();
  await captureAllSizes(page, 'store');

  await context.setOffline(true);
  await captureScreen(page, 'store-offline');
  await context.setOffline(false);

  const dislikeButtons = page.getByRole('checkbox', {name: /^Dislike/});
  await dislikeButtons.first().click();
  await captureScreen(page, 'store-disliked');

  await dislikeButtons.first().click();
  await dislikeButtons.nth(1).click();
  await pressButton(page, 'Say why');
  await page.getByRole('radio', {name: 'Wrong colour'}).click();
  await captureScreen(page, 'dislike-sheet');
  await pressButton(page, 'Hide this product');

  await pressButton(page, 'Your taste');
  await expect(page.getByRole('alert')).toBeHidden();
  await captureAllSizes(page, 'your-taste');

  await page.getByText('Hidden products').click();
  await expect(page.getByText('Unhide')).toBeVisible();
  await captureScreen(page, 'hidden-products');
  await page.getByText('Unhide').click();
  await expect(page.getByText('Nothing hidden')).toBeVisible();
  await captureScreen(page, 'hidden-products-empty');

  await pressButton(page, 'Go back');
  await stallRequests(page, '/taste-profile');
  await pressButton(page, 'Save your taste');
  await captureScreen(page, 'your-taste-submitting');
});

test('store with hard content', async ({page}) => {
  const title =
    'Extra-large hand-finished reclaimed oak corner sofa with storage footstool';
  const picks = [
    buildPick(1, {
      priceDropPence: 12_050,
      product: {title, totalPence: 123_456},
    }),
    buildPick(2, {product: {totalPence: null}}),
    buildPick(3),
  ];
  await stubResponse(page, '/store', buildStore({picks}));
  await openApp(page, {session: await createAccount(), path: 'store'});
  await expect(page.getByText(/^3 picks/)).toBeVisible();
  await captureAllSizes(page, 'store-hard-content');
});

test('taste on an empty catalogue', async ({page}) => {
  await stubResponse(page, '/store', buildStore({picks: []}));
  await stubResponse(page, '/taste-test/start', {pairCount: 0, pair: null});
  await openApp(page, {session: await createAccount(), path: 'store'});
  await expect(page.getByText('No picks this week')).toBeVisible();
  await captureScreen(page, 'store-empty');

  await openLink(page, 'taste-test');
  await captureScreen(page, 'taste-test-empty');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
]) {
  test(`taste screens ${state}`, async ({page}) => {
    await interceptRequests(page, '/store');
    await interceptRequests(page, '/taste-');
    await openApp(page, {session: await createAccount()});
    await expect(page.getByRole('tablist')).toBeVisible();
    for (const path of ['store', 'taste', 'taste-test']) {
      await openLink(page, path);
      await captureScreen(page, `${path}-${state}`);
    }
  });
}
