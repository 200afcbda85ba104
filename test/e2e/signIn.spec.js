import {expect, openApp, test, waitForEmailText} from '../support/browser';
import {createUniquePhone} from '../support/stack';

test('a texted code signs a new user in', async ({page}) => {
  const phone = createUniquePhone();
  const smsMailbox = `${phone.replace(/^0/, '44').replace(' ', '')}@sms.example`;
  await openApp(page);
  await page.getByRole('button', {name: 'Use my phone number instead'}).click();
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', {name: 'Text me a code'}).click();

  await page
    .getByLabel('Six-digit code')
    .fill(await waitForEmailText(smsMailbox, /\d{6}/));

  await expect(page.getByText('First, what’s your name?')).toBeVisible();
});
