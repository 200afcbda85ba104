import {expect, openApp, openLink, test} from '../../test/support/browser';
import {
  callApi,
  createAccount,
  createUniqueEmail,
  createUniquePhone,
} from '../../test/support/stack';
import {
  captureAllSizes,
  captureScreen,
  failRequests,
  stallRequests,
} from './capture';

test('welcome', async ({page, context}) => {
  await openApp(page);
  await captureAllSizes(page, 'welcome');

  await page.getByRole('button', {name: 'Email me a sign-in link'}).click();
  await captureScreen(page, 'welcome-invalid');

  await page.getByLabel('Email address').fill(createUniqueEmail());
  await context.setOffline(true);
  await captureScreen(page, 'welcome-offline');
  await context.setOffline(false);

  await page.getByRole('button', {name: 'Email me a sign-in link'}).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'check-email');

  await failRequests(page, '/auth/verify', 400, 'link_expired');
  await openLink(page, 'sign-in?token=expired');
  await captureScreen(page, 'sign-in-link-expired');
});

test('phone code', async ({page}) => {
  await openApp(page);
  await page.getByRole('button', {name: 'Use my phone number instead'}).click();
  await page.getByLabel('Mobile number').fill(createUniquePhone());
  await page.getByRole('button', {name: 'Text me a code'}).click();
  await page.getByLabel('Six-digit code').fill('204');
  await captureScreen(page, 'phone-code');

  await page.getByLabel('Six-digit code').fill('000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'phone-code-invalid');
});

test('profile setup', async ({page}) => {
  const session = await callApi('POST /dev/sessions', {
    body: {email: createUniqueEmail()},
  });
  await openApp(page, {session});
  await page.getByLabel('Full name').fill('Jo Patel');
  await captureScreen(page, 'profile-name');

  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('radio', {name: '£25 to £75'}).click();
  await page.getByRole('checkbox', {name: 'Oak'}).click();
  await captureAllSizes(page, 'profile-taste');

  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByLabel('Address line 1').fill('2 Mill Lane');
  await page.getByLabel('Postcode').fill('YO1');
  await page.getByRole('button', {name: 'Finish'}).click();
  await captureScreen(page, 'profile-address-invalid');
});

test('addresses', async ({page}) => {
  await openApp(page, {session: await createAccount(), path: 'addresses'});
  await expect(page.getByText('Main')).toBeVisible();
  await captureScreen(page, 'addresses');

  await page.getByRole('button', {name: 'Add an address'}).click();
  await page.getByLabel('Who it’s for').fill('Jo Patel');
  await captureScreen(page, 'address-new');

  await page.getByRole('button', {name: 'Back'}).click();
  await captureScreen(page, 'address-discard');
});

test('addresses loading', async ({page}) => {
  await stallRequests(page, '/addresses');
  await openApp(page, {session: await createAccount(), path: 'addresses'});
  await expect(page.getByRole('heading', {name: 'Addresses'})).toBeVisible();
  await captureScreen(page, 'addresses-loading');

  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'addresses-timeout');
});
