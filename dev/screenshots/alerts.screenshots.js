import {expect, openApp, openLink, test} from '../../test/support/browser';
import {chooseFile} from '../../test/support/files';
import {createAccount} from '../../test/support/stack';
import {
  captureAllSizes,
  captureScreen,
  captureWithText,
  failRequests,
  stallRequests,
} from './capture';

const ALERTS_PATH = 'savings?tab=alerts';

function pressFirstButton(page, name) {
  return page.getByRole('button', {name, exact: true}).first().click();
}

function chooseStatement(page, file) {
  return chooseFile(page, 'Choose a CSV file', file);
}

function buildCsvFile(rows) {
  const buffer = Buffer.from(['Date,Name,Amount', ...rows].join('\n'));
  return {name: 'export.csv', mimeType: 'text/csv', buffer};
}

test('alerts', async ({page}) => {
  const session = await createAccount('statement_alerts');
  await openApp(page, {session, path: ALERTS_PATH});
  await captureWithText(page, 'Charged twice?', 'alerts', captureAllSizes);
  await page.getByText('That comes to').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'alerts-scrolled');

  await pressFirstButton(page, 'Dismiss');
  await captureScreen(page, 'alerts-dismiss');
  await pressFirstButton(page, 'Always ignore their repeats');
  await captureWithText(page, 'Undo', 'alerts-undo');
  await pressFirstButton(page, 'Dismissed');
  await captureWithText(page, 'Restore', 'alerts-dismissed');
  await pressFirstButton(page, 'Restore');
  await captureWithText(page, 'Back in your alerts', 'alerts-dismissed-empty');
  await pressFirstButton(page, 'See your alerts');

  await expect(page.getByText('Charged twice?')).toBeVisible();
  await pressFirstButton(page, 'Start task');
  await page.getByRole('textbox', {name: /number/}).fill('RH-301776');
  await captureScreen(page, 'alerts-task-form');
  await page.getByRole('button', {name: /Continue|Review/}).click();
  await expect(page.getByText('What you’re allowing')).toBeVisible();
  await openLink(page, ALERTS_PATH);
  await captureWithText(page, 'View task', 'alerts-with-task');
  await page.context().setOffline(true);
  await captureScreen(page, 'alerts-offline');
});

test('subscriptions', async ({page}) => {
  const session = await createAccount('statement_alerts');
  await openApp(page, {session, path: 'savings?tab=subscriptions'});
  await captureWithText(page, '3 regular payments', 'subscriptions-summary');
  await pressFirstButton(page, /regular payments/);
  await captureWithText(page, 'Every month', 'subscriptions', captureAllSizes);
  await pressFirstButton(page, /Kestrel/);
  await captureScreen(page, 'subscriptions-detail');
});

test('alerts with hard content', async ({page}) => {
  const session = await createAccount(
    'charge_after_cancellation',
    'oversized_alerts',
  );
  await openApp(page, {session, path: ALERTS_PATH});
  await page.getByText('Cancelled', {exact: true}).scrollIntoViewIfNeeded();
  await captureAllSizes(page, 'alerts-after-cancellation');
  await page
    .getByRole('button', {name: 'Start task'})
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'alerts-hard');
  await openLink(page, 'subscriptions');
  await pressFirstButton(page, /North Wessex/);
  await captureAllSizes(page, 'subscriptions-hard');
});

test('statement import', async ({page}) => {
  await openApp(page, {session: await createAccount(), path: ALERTS_PATH});
  await captureWithText(page, 'No alerts yet', 'alerts-empty', captureAllSizes);
  await pressFirstButton(page, 'Import a statement');
  await captureAllSizes(page, 'import');

  await chooseStatement(page, buildCsvFile(['31/02/2026,BUS,-2.00']));
  await captureWithText(page, 'Check row 2', 'import-unreadable');
  await chooseStatement(
    page,
    buildCsvFile([
      '1/3/26,A LEE,9.00',
      '2/3/26,B LEE,5.00',
      '3/3/26,BUS,-2.00',
    ]),
  );
  await captureWithText(page, 'A question', 'import-ambiguous');
  await pressFirstButton(page, /With a minus/);
  await pressFirstButton(page, 'Import 3 transactions');
  await captureWithText(page, 'Name the account', 'import-invalid');

  await pressFirstButton(page, 'Change');
  await chooseStatement(page, 'dev/samples/joint-account.csv');
  await page.getByLabel('Which account is it from?').fill('Joint account');
  await captureAllSizes(page, 'import-preview');
  await pressFirstButton(page, /Import \d+/);
  await captureWithText(page, 'Lantern Bistro', 'import-done');

  await pressFirstButton(page, 'Statements');
  await captureWithText(
    page,
    'joint-account.csv',
    'statements',
    captureAllSizes,
  );
  await pressFirstButton(page, 'Delete joint-account.csv');
  await captureScreen(page, 'statements-delete');
  await pressFirstButton(page, 'Delete statement');
  await captureWithText(page, 'No statements yet', 'statements-empty');

  await pressFirstButton(page, 'Import a statement');
  await stallRequests(page, '/statements/preview');
  await chooseStatement(page, 'dev/samples/joint-account.csv');
  await captureScreen(page, 'import-reading');
  await page.context().setOffline(true);
  await captureScreen(page, 'import-offline');
});

test('alerts when nothing is flagged', async ({page}) => {
  const session = await createAccount('statement_without_alerts');
  await openApp(page, {session, path: ALERTS_PATH});
  await captureWithText(page, 'All clear', 'alerts-all-clear');
  await openLink(page, 'subscriptions');
  await captureWithText(page, 'No regular payments', 'subscriptions-empty');
});

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  error: failRequests,
})) {
  test(`alerts ${state}`, async ({page}) => {
    await interceptRequests(page, '/alerts');
    await interceptRequests(page, '/subscriptions');
    await interceptRequests(page, '/statements');
    await openApp(page, {session: await createAccount(), path: ALERTS_PATH});
    await captureWithText(page, 'Disputes', `alerts-${state}`);
    await openLink(page, 'subscriptions');
    await captureScreen(page, `subscriptions-${state}`);
    await openLink(page, 'statements');
    await captureScreen(page, `statements-${state}`);
  });
}
