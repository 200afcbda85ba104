import {expect, openApp, test} from '../../test/support/browser';
import {createAccount} from '../../test/support/stack';
import {
  captureAllSizes,
  captureScreen,
  failRequests,
  stallRequests,
} from './capture';

test('home for a new account', async ({page}) => {
  await openApp(page, {session: await createAccount()});
  await expect(page.getByText('What’s your style?')).toBeVisible();
  await captureAllSizes(page, 'home-new');

  await page.getByText('Price alerts').scrollIntoViewIfNeeded();
  await captureAllSizes(page, 'home-new-scrolled');

  await page.getByRole('button', {name: /playful mug/}).click();
  await expect(
    page.getByRole('button', {name: /mug .*£/}).first(),
  ).toBeVisible();
  await captureScreen(page, 'home-example-search');
});

test('home for a lived-in account', async ({page, context}) => {
  await openApp(page, {session: await createAccount('lived_in')});
  await expect(page.getByText('Your Friday picks')).toBeVisible();
  await captureAllSizes(page, 'home');

  await context.setOffline(true);
  await captureScreen(page, 'home-offline');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
]) {
  test(`home ${state}`, async ({page}) => {
    await interceptRequests(page, '/store');
    await interceptRequests(page, '/categories');
    await openApp(page, {session: await createAccount()});
    await expect(page.getByText('Ask in your own words')).toBeVisible();
    await captureScreen(page, `home-${state}`);
  });
}
