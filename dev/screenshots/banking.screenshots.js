import {
  answerConsentPage,
  openConsentTab,
} from '../../test/support/bankJourneys';
import {openApp, openLink, test} from '../../test/support/browser';
import {buildBankConnection} from '../../test/support/fixtures/banking';
import {createAccount} from '../../test/support/stack';
import {urls} from '../scripts/addresses';
import {
  captureAllSizes,
  captureScreen,
  captureWithText,
  failRequests,
  stallRequests,
  stubResponse,
} from './capture';

async function openBanks(page, ...scenarios) {
  await openApp(page, {
    session: await createAccount(...scenarios),
    path: 'banks',
  });
}

test('connecting a bank', async ({page}) => {
  await openBanks(page);
  await captureWithText(page, 'Double charges', 'banks-empty', captureAllSizes);
  await page.getByRole('button', {name: 'Choose your bank'}).click();
  await page.getByLabel('Search banks').fill('Other');
  await captureScreen(page, 'bank-choose-no-match');
  await page.getByLabel('Search banks').clear();
  await page.getByRole('radio', {name: 'Thornbury Bank'}).click();
  await captureAllSizes(page, 'bank-choose');

  const tab = await openConsentTab(page, 'Continue to your bank');
  await captureWithText(tab, 'Allow access', 'bank-consent-page');
  await answerConsentPage(tab, 'Allow access');
  await captureWithText(tab, 'See your alerts', 'bank-connected');
  await tab.goto(`${urls.api}/app/bank-callback`);
  await captureScreen(tab, 'bank-return-page');
  await tab.goto(`${urls.sites}/bank/`);
  await captureScreen(tab, 'bank-manage-page');
  await tab.close();

  await captureWithText(page, 'Sync now', 'banks', captureAllSizes);
  await page.getByRole('button', {name: 'Disconnect'}).click();
  await captureWithText(page, 'Stay connected', 'banks-disconnect');
});

test('reconfirming a bank', async ({page}) => {
  await openBanks(page, 'bank_reconfirmation_due');
  await captureWithText(page, 'Keep sharing', 'banks-reconfirm');
  await page.context().setOffline(true);
  await captureScreen(page, 'banks-offline');
});

test('expired bank consent', async ({page}) => {
  await openBanks(page, 'bank_consent_expired');
  await page.getByRole('button', {name: 'Sync now'}).click();
  await captureWithText(page, 'Our access has ended', 'banks-expired');

  const tab = await openConsentTab(page, 'Reconnect');
  await answerConsentPage(tab, 'Don’t allow');
  await captureWithText(tab, 'Nothing was shared', 'bank-denied');
});

test('bank sync states', async ({page}) => {
  await stubResponse(page, '/bank-connections', [
    buildBankConnection({
      id: 'connection-2',
      institution: 'North Wessex Downs and District Building Society',
      accountNames: ['Joint account for the house and holidays ••7781'],
      syncStatus: 'syncing',
    }),
    buildBankConnection({syncStatus: 'failed'}),
  ]);
  await openBanks(page);
  await captureWithText(page, 'Sync failed', 'banks-syncing', captureAllSizes);
});

test('no bank configured', async ({page}) => {
  await stubResponse(page, '/capabilities', {bankConnections: false});
  await openBanks(page);
  await captureWithText(page, 'connect to banks yet', 'banks-unavailable');
  await openLink(page, 'bank-callback#state=unknown');
  await captureWithText(page, 'no longer works', 'bank-link-invalid');
});

test('bank loading and error states', async ({page}) => {
  await stallRequests(page, '/bank-connections');
  await failRequests(page, '/institutions');
  await openBanks(page);
  await captureWithText(page, 'Bank connections', 'banks-loading');
  await openLink(page, 'banks/choose');
  await captureWithText(page, 'Retry', 'bank-choose-error');
  await openLink(page, 'bank-callback#state=pending');
  await captureWithText(page, 'Connecting your bank', 'bank-connecting');
});
