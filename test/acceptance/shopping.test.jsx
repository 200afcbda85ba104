import {screen, waitFor, within} from '@testing-library/react-native';

import {renderLiveApp} from '../support/renderApp';
import {callApi, createAccount} from '../support/stack';

async function openApprovalSheet(scenario) {
  const session = await createAccount('saved_card', scenario);
  const {user} = await renderLiveApp({session, path: 'basket'});
  await user.press(
    await screen.findByRole('button', {name: 'Prepare checkouts'}),
  );
  const sheet = within(await screen.findByLabelText('Approve your checkouts'));
  return {session, sheet, user};
}

function expectFeeAmounts(session, expectedAmounts) {
  return waitFor(async () => {
    const {items} = await callApi('GET /fees', {session});
    expect(items.map(charge => charge.amountPence)).toEqual(expectedAmounts);
  });
}

it('check 3: shows a £5.00 fee and a £105.00 total for £40 + £4 and £56', async () => {
  const {sheet} = await openApprovalSheet('two_retailer_basket');

  expect(sheet.getByText('£5.00')).toBeVisible();
  expect(sheet.getByText('£105.00')).toBeVisible();
});

it('check 4: shows the £56 checkout as failed and refunds £2.80', async () => {
  const {session, sheet, user} = await openApprovalSheet(
    'failing_retailer_basket',
  );

  await user.press(
    sheet.getByRole('button', {name: 'Approve and pay £5.00 fee'}),
  );

  const card = within(await screen.findByLabelText('Northlight checkout'));
  expect(await card.findByText('Failed')).toBeVisible();
  expect(card.getByText('We’ve refunded £2.80 of your fee.')).toBeVisible();
  await expectFeeAmounts(session, [-280, 500]);
});

it('check 5: requires reapproval when a stale offer has risen in price', async () => {
  const {session, sheet, user} = await openApprovalSheet('stale_offer');

  await user.press(
    sheet.getByRole('button', {name: 'Approve and pay £1.75 fee'}),
  );

  expect(
    await sheet.findByText('Your total is now £40.37, not £36.70'),
  ).toBeVisible();
  await expectFeeAmounts(session, []);

  await user.press(
    sheet.getByRole('button', {name: 'Approve and pay £1.92 fee'}),
  );

  expect(await screen.findByText('One left to pay')).toBeVisible();
  await expectFeeAmounts(session, [192]);
});
