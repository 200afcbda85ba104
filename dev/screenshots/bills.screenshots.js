import {openApp, test} from '../../test/support/browser';
import {chooseFile, SAMPLE_BILL_PATH} from '../../test/support/files';
import {pressButton, waitForText} from '../../test/support/journeys';
import {createAccount} from '../../test/support/stack';
import {
  captureAllSizes,
  captureScreen,
  failRequests,
  stallRequests,
} from './capture';

const LONG_BILL_TEXT = `North Pennine Community Broadband Ltd
Please quote NPCB-2048-7731-0092-55
Your plan: Ultrafast Home Office Bundle 900
Annual price: £11,999.88
Contract ends 30/09/2031`;

async function openAddBill(page) {
  const session = await createAccount('saved_card');
  await openApp(page, {session, path: 'add-bill?type=bill'});
  await waitForText(page, 'Add your bill');
}

test('bill upload', async ({page}) => {
  await openAddBill(page);
  await captureAllSizes(page, 'bill-add');
  await chooseFile(page, /^Choose a file/, {
    name: 'a very long name for a scan of the January bill.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(11 * 1024 * 1024),
  });
  await captureScreen(page, 'bill-too-large');

  await stallRequests(page, '/uploads');
  await chooseFile(page, /^Choose a file/, SAMPLE_BILL_PATH);
  await captureScreen(page, 'bill-uploading');
  await pressButton(page, 'Remove january-bill.pdf');
  await failRequests(page, '/uploads');
  await chooseFile(page, /^Choose a file/, SAMPLE_BILL_PATH);
  await captureScreen(page, 'bill-upload-error');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await waitForText(page, 'Similar plans');
  await captureAllSizes(page, 'bill-review');
  await pressButton(page, /^january-bill\.pdf/);
  await page.getByAltText('Page 1 of 2').waitFor({state: 'attached'});
  await captureScreen(page, 'bill-viewer');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'bill-viewer-zoomed');
  await pressButton(page, 'Close');
  await pressButton(page, /^Monthly cost/);
  await page.getByRole('textbox', {name: 'Monthly cost'}).fill('forty');
  await pressButton(page, 'Save');
  await captureScreen(page, 'bill-review-invalid');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await captureScreen(page, 'bill-review-offline');
});

test('bill camera', async ({page}) => {
  await openAddBill(page);
  await pressButton(page, 'Photograph it');
  await page.getByRole('switch', {name: 'Torch'}).click();
  await captureScreen(page, 'bill-camera');
  await pressButton(page, 'Take the photo');
  await pressButton(page, 'Add page');
  await pressButton(page, 'Take the photo');
  await captureAllSizes(page, 'bill-camera-review');
  await pressButton(page, 'Use 2 pages');
  await waitForText(page, 'Reading your bill');
  await captureScreen(page, 'bill-reading');
  await waitForText(page, 'Similar plans');
  await captureScreen(page, 'bill-review-photos');

  await pressButton(page, 'Back');
  await page.evaluate(() =>
    window.preview.device.camera.simulatePermission(false),
  );
  await pressButton(page, 'Photograph it');
  await captureScreen(page, 'bill-camera-denied');
});

test('bill text', async ({page}) => {
  await openAddBill(page);
  await pressButton(page, /^Paste an email/);
  await page.getByLabel('Text of your bill').fill('See you on Friday');
  await pressButton(page, 'Read my bill');
  await waitForText(page, 'We couldn’t read that bill');
  await captureScreen(page, 'bill-unreadable');

  await pressButton(page, 'Try again');
  await page.getByLabel('Text of your bill').fill(LONG_BILL_TEXT);
  await captureScreen(page, 'bill-paste');
  await pressButton(page, 'Read my bill');
  await waitForText(page, 'Please check');
  await captureAllSizes(page, 'bill-review-long');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Who’s the bill from?');
  await captureScreen(page, 'bill-review-provider');
});

test('bill share', async ({page}) => {
  await openApp(page, {session: await createAccount()});
  await page.evaluate(() =>
    window.preview.device.links.simulateShare('file:///january-bill.pdf'),
  );
  await waitForText(page, 'Similar plans');
  await captureScreen(page, 'bill-review-shared');
});
