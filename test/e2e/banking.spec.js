import {answerConsentPage, openConsentTab} from '../support/bankJourneys';
import {expect, openApp, test} from '../support/browser';
import {createAccount} from '../support/stack';

test('consenting at the demo bank leads to its alerts', async ({page}) => {
  await openApp(page, {session: await createAccount(), path: 'banks'});
  await page.getByRole('button', {name: 'Choose your bank'}).click();
  await page.getByRole('radio', {name: 'Thornbury Bank'}).click();

  const tab = await openConsentTab(page, 'Continue to your bank');
  await answerConsentPage(tab, 'Allow access');
  await tab.getByRole('button', {name: 'See your alerts'}).click();

  await expect(tab.getByText('Charged twice?')).toBeVisible();
  await expect(page.getByText('Current account ••4417')).toBeVisible();
});
