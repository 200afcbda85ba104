import {expect, openApp, openLink, test} from '../support/browser';
import {pressButton, waitForText} from '../support/journeys';
import {callApi, createAccount} from '../support/stack';

async function reportDamagedItem(page) {
  await pressButton(page, 'Report a problem');
  await page.getByRole('radio', {name: 'Damaged item'}).click();
  await page.getByLabel('Amount to claim').fill('30');
  await page.getByLabel('What happened?').fill('The rim arrived chipped.');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Take the photo');
  await pressButton(page, 'Use 1 photo');
  await pressButton(page, 'Continue');
}

async function listTaskFees(session) {
  const {items} = await callApi('GET /fees', {session});
  return items.filter(charge => charge.sourceType === 'task');
}

test('a damaged order ends in the retailer’s refund and one paid fee', async ({
  page,
}) => {
  const session = await createAccount('saved_card', 'placed_order');
  await openApp(page, {session, path: 'orders'});
  await pressButton(page, /Harbour Home/);
  await reportDamagedItem(page);

  await pressButton(page, 'Read the email before it goes');
  await waitForText(page, /Consumer Rights Act 2015/);
  await waitForText(page, 'The rim arrived chipped.');
  await pressButton(page, 'Back');
  await pressButton(page, 'Approve and start now');

  await expect(
    page.getByRole('heading', {name: '£30.00 refunded'}),
  ).toBeVisible({timeout: 60_000});
  await expect
    .poll(() => listTaskFees(session))
    .toMatchObject([{amountPence: 300, status: 'paid'}]);
  await openLink(page, 'savings');
  await expect(
    page.getByRole('button', {name: /Saved so far, after fees £27\.00/}),
  ).toBeVisible();
});
