import {expect, test} from '../support/browser';
import {
  approveFirstPurchase,
  askForProducts,
  completeProfileSetup,
  getWebView,
  pressButton,
  signInByEmailedLink,
} from '../support/journeys';

test('a new account goes from the emailed link to an order', async ({page}) => {
  await signInByEmailedLink(page);
  await completeProfileSetup(page);
  await askForProducts(page, 'a rustic stoneware vase under £60');
  await pressButton(page, /^Kiln stoneware vase/);
  await page.getByRole('radio', {name: /Harbour Home/}).click();
  await approveFirstPurchase(page);

  await pressButton(page, /^Open/);
  await expect(getWebView(page).getByLabel('Postcode')).toHaveValue('YO1 7HH');
  await pressButton(getWebView(page), 'Pay now');
  await pressButton(page, 'Close');
  await pressButton(page, 'Yes, I paid');
  await pressButton(page, /^View order/);

  await expect(page.getByText('You paid Harbour Home £44.00')).toBeVisible();
});
