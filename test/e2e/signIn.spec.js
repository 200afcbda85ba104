import {expect, openApp, test, waitForEmailText} from '../support/browser';
import {createUniqueEmail, createUniquePhone} from '../support/stack';

test('an emailed link signs a new user in', async ({page}) => {
  const email = createUniqueEmail();
  await openApp(page);
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', {name: 'Email me a sign-in link'}).click();

  await page.goto(await waitForEmailText(email, /http\S+token=\S+/));
  await page.getByRole('link', {name: 'Open Tuppence'}).click();

  await expect(page.getByText('First, what’s your name?')).toBeVisible();
});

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
