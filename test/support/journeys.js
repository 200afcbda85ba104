// Steps that several Chromium journeys share.
import {expect, openApp, waitForEmailText} from './browser';
import {createUniqueEmail} from './stack';

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function waitForText(page, text) {
  return expect(
    page.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
}

export function getWebView(page) {
  return page.frameLocator('iframe[title="Web page"]');
}

export async function signInByEmailedLink(page) {
  const email = createUniqueEmail();
  await openApp(page);
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a sign-in link');
  await page.goto(await waitForEmailText(email, /http\S+token=\S+/));
  await page.getByRole('link', {name: 'Open Tuppence'}).click();
}

export async function completeProfileSetup(page) {
  await page.getByLabel('Full name').fill('Jo Patel');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Things you like')).toBeVisible();
  await pressButton(page, 'Continue');
  await page.getByLabel('Address line 1').fill('2 Mill Lane');
  await page.getByLabel('Town or city').fill('York');
  await page.getByLabel('Postcode').fill('yo17hh');
  await pressButton(page, 'Finish');
}

export async function askForProducts(page, request) {
  const field = page.getByLabel('What are you looking for?');
  await field.fill(request);
  await field.press('Enter');
}

/** From Product detail, adds the product, saves a card and approves the basket. */
export async function approveFirstPurchase(page) {
  await pressButton(page, /^Add to basket/);
  await pressButton(page, 'View basket');
  await pressButton(page, 'Prepare checkouts');
  await pressButton(page, 'Add a card to continue');
  await pressButton(getWebView(page), 'Save card');
  await pressButton(page, /^Approve and pay/);
}
