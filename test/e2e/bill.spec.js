import {expect, openApp, test} from '../support/browser';
import {chooseFile, SAMPLE_BILL_PATH} from '../support/files';
import {pressButton, waitForText} from '../support/journeys';
import {callApi, createAccount} from '../support/stack';

const ADD_BILL_PATH = 'add-bill?type=bill';

test('an uploaded bill leads to an accepted offer and one fee', async ({
  page,
}) => {
  const session = await createAccount('saved_card');
  await openApp(page, {session, path: 'new-task'});

  await pressButton(page, /^Lower a bill/);
  await pressButton(page, /^Add a bill/);
  await chooseFile(page, /^Choose a file/, SAMPLE_BILL_PATH);
  await waitForText(page, 'BL-2048-7731');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Approve and start now');
  await pressButton(page, 'Accept offer');
  await waitForText(page, 'Your bill is now £36.00 a month');

  const {items} = await callApi('GET /fees', {session});
  expect(items.map(fee => fee.amountPence)).toEqual([150]);
});

test('a speed saved on Compare reaches the task', async ({page}) => {
  await openApp(page, {session: await createAccount(), path: ADD_BILL_PATH});
  await chooseFile(page, /^Choose a file/, SAMPLE_BILL_PATH);

  await pressButton(page, /Similar plans start at/);
  await page.getByRole('radio', {name: '67 Mbps'}).click();
  await pressButton(page, 'Use 67 Mbps for this bill');
  await pressButton(page, 'Continue');

  await waitForText(page, 'Ready when you are');
  await expect(page.getByText('67 Mbps', {exact: true})).toBeVisible();
});

test('a renamed text file is refused with its cause', async ({page}) => {
  await openApp(page, {session: await createAccount(), path: ADD_BILL_PATH});

  await chooseFile(page, /^Choose a file/, {
    name: 'bill.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('plain text'),
  });

  await expect(
    page.getByText('That file isn’t a PDF, JPEG or PNG.'),
  ).toBeVisible();
});

test('a Jersey postcode is refused before a bill is added', async ({page}) => {
  const session = await createAccount();
  await callApi('POST /addresses', {
    session,
    body: {
      recipientName: 'Jo Patel',
      line1: '1 Example Street',
      city: 'St Helier',
      postcode: 'JE2 3AB',
      isDefault: true,
    },
  });

  await openApp(page, {session, path: ADD_BILL_PATH});

  await expect(page.getByText('Not available for your region')).toBeVisible();
});
