import {Buffer} from 'node:buffer';

import {expect, openApp, openLink, test} from '../../test/support/browser';
import {CONSOLE_OPTIONS, openConsole} from '../../test/support/console';
import {
  buildComparison,
  buildDeal,
  buildProvider,
  buildReminder,
} from '../../test/support/fixtures/providers';
import {pressButton} from '../../test/support/journeys';
import {createAccount} from '../../test/support/stack';
import {
  captureAllSizes,
  captureScreen,
  captureWithText,
  failRequests,
  stallRequests,
  stubResponse,
} from './capture';

const BROADBAND_PATH =
  'deals?sector=broadband&monthlyCostPence=4200&planName=Fibre 150&providerName=Brightline&contractEndDate=2026-11-14';

function selectChip(page, name) {
  return page.getByRole('radio', {name, exact: true}).click();
}

test('compare deals', async ({page}) => {
  await openApp(page, {session: await createAccount(), path: BROADBAND_PATH});
  await captureWithText(page, 'Cheapest', 'deals', captureAllSizes);
  await page.getByText('Ranked by average').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deals-scrolled');

  await selectChip(page, '900 Mbps');
  await captureWithText(page, 'No better deal', 'deals-none');

  await openLink(page, 'deals?sector=mobile&monthlyCostPence=2800');
  await captureWithText(page, 'How much data', 'deals-needs-details');
  await selectChip(page, '20 GB');
  await expect(page.getByText('Cheapest')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'deals-offline');
});

test('compare deals states', async ({page}) => {
  const deal = buildDeal({
    providerName: 'The Northumberland Community Fibre Company',
    planName: 'Symmetrical Gigabit Plus with whole-home Wi-Fi and calls',
    url: 'https://fibre.example',
    setupPence: 9999,
    annualRisePence: 400,
    averageMonthlyPence: 3429,
    totalPence: 123456,
  });
  await stubResponse(
    page,
    '/deals',
    buildComparison({results: [{deal, yearlySavingPence: 9252}]}),
  );
  await openApp(page, {session: await createAccount(), path: BROADBAND_PATH});
  await captureWithText(page, 'Cheapest', 'deals-long', captureAllSizes);

  await failRequests(page, '/deals');
  await selectChip(page, '67 Mbps');
  await captureWithText(page, 'Retry', 'deals-error');

  await stallRequests(page, '/deals');
  await selectChip(page, '35 Mbps');
  await captureScreen(page, 'deals-loading');
});

test('contract reminders', async ({page}) => {
  const provider = buildProvider({name: 'Kestrel Mobile', sector: 'mobile'});
  await stubResponse(page, '/contract-reminders', {
    noticeDays: 40,
    reminders: [
      buildReminder({isSent: true, contractEndDate: '2027-02-14'}),
      buildReminder({id: 'reminder-2', provider}),
    ],
  });
  await openApp(page, {session: await createAccount(), path: 'reminders'});
  await captureWithText(page, 'Lower this bill', 'reminders', captureAllSizes);
});

test('no contract reminders', async ({page}) => {
  await openApp(page, {session: await createAccount(), path: 'reminders'});
  await captureWithText(page, 'No reminders yet', 'reminders-empty');
});

test('contract reminders loading and error', async ({page}) => {
  await stallRequests(page, '/contract-reminders');
  await openApp(page, {session: await createAccount(), path: 'reminders'});
  await captureWithText(page, 'Contract reminders', 'reminders-loading');
  await captureWithText(page, 'Retry', 'reminders-error');
});

test('provider field', async ({page}) => {
  await openApp(page, {
    session: await createAccount(),
    path: 'new-task/cancellation',
  });
  const field = page.getByRole('textbox', {name: 'Company', exact: true});
  await field.fill('bri');
  await captureWithText(page, 'Brightline', 'provider-search');
  await pressButton(page, /Brightline/);
  await captureWithText(page, 'Switching?', 'provider-advice', captureAllSizes);

  await pressButton(page, /Brightline/);
  await field.fill('Manx Telecom');
  await pressButton(page, /Outside the UK/);
  await captureWithText(page, 'Not available', 'provider-outside-uk');

  await pressButton(page, /Outside the UK/);
  await field.fill('Acme Climbing');
  await pressButton(page, /^Add “/);
  await captureAllSizes(page, 'provider-add');
  await pressButton(page, 'Add company');
  await captureScreen(page, 'provider-add-invalid');
});

test('region check', async ({page}) => {
  await stubResponse(page, '/region', {
    isAvailable: false,
    postcode: 'JE2 3AB',
  });
  await openApp(page, {session: await createAccount(), path: 'new-task'});
  await captureWithText(page, 'Not available', 'region-unavailable');
});

test.describe('console', () => {
  test.use(CONSOLE_OPTIONS);

  test('deals page', async ({page}) => {
    await openConsole(page, '/deals');
    await captureWithText(page, 'Larkfield', 'console-deals');
    await pressButton(page, 'Edit Tidewave Superfast 200');
    await page.getByLabel('Minimum term').fill('');
    await pressButton(page, 'Save deal');
    await captureScreen(page, 'console-deal-invalid');

    await pressButton(page, 'Cancel');
    await pressButton(page, 'Import CSV');
    await page.getByLabel('Deals file').setInputFiles({
      name: 'deals.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(
        'Provider,Plan,Sector,Price,Term,Set-up,Rise,Expires\nTidewave,Sport,TV,20,12,0,3.9%,31/01/2026',
      ),
    });
    await captureWithText(page, 'Line 2', 'console-deals-import');
  });

  test('deals page loading and error', async ({page}) => {
    await stallRequests(page, '/operator/deals');
    await openConsole(page, '/deals');
    await captureScreen(page, 'console-deals-loading');
    await failRequests(page, '/operator/deals');
    await page.reload();
    await captureWithText(page, 'Retry', 'console-deals-error');
  });
});
