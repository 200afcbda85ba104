import {expect, openApp, openLink, test} from '../../test/support/browser';
import {buildAccount} from '../../test/support/fixtures/account';
import {
  buildNotification,
  buildNotificationPage,
} from '../../test/support/fixtures/notifications';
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

test('settings and export', async ({page}) => {
  await openApp(page, {
    session: await createAccount('lived_in'),
    path: 'settings',
  });
  await captureWithText(
    page,
    'Saved so far, after fees',
    'settings',
    captureAllSizes,
  );
  await page.getByRole('button', {name: 'Sign out'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-scrolled');

  await pressButton(page, 'Export my data');
  await captureWithText(page, 'Get my file', 'export', captureAllSizes);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Get my file');
  await (await download).saveAs('screenshots/export.zip');

  await expect(page.getByText('Get my file')).toBeHidden();
  await failRequests(page, '/me/export');
  await pressButton(page, 'Export my data');
  await pressButton(page, 'Get my file');
  await captureWithText(page, 'couldn’t get your file', 'export-error');
  await stallRequests(page, '/me/export');
  await pressButton(page, 'Get my file');
  await captureScreen(page, 'export-submitting');
});

test('notifications and choices', async ({page}) => {
  await openApp(page, {session: await createAccount('lived_in')});
  await expect(
    page.getByRole('button', {name: /Notifications, \d/}),
  ).toBeVisible();
  await captureScreen(page, 'home-unread');
  await pressButton(page, /Notifications, \d/);
  await captureAllSizes(page, 'notifications');

  await pressButton(page, 'Notification choices');
  await captureWithText(
    page,
    'Turn on notifications',
    'notification-choices',
    captureAllSizes,
  );
  await page.evaluate(() => {
    window.preview.device.notifications.grantsRequest = false;
  });
  await pressButton(page, /Turn on notifications/);
  await captureWithText(page, 'are blocked', 'notification-choices-blocked');
  await page.getByLabel('Spending alerts by email').click();
  await captureScreen(page, 'notification-choices-email');
  await page.context().setOffline(true);
  await captureScreen(page, 'notification-choices-offline');
});

test('delete account', async ({page}) => {
  await openApp(page, {
    session: await createAccount('lived_in'),
    path: 'settings/delete-account',
  });
  await captureWithText(
    page,
    'Before you go',
    'delete-account',
    captureAllSizes,
  );
  await page.context().setOffline(true);
  await captureScreen(page, 'delete-account-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Delete my account');
  await captureWithText(page, 'Keep my account', 'delete-account-confirm');
  await pressButton(page, 'Yes, delete it');
  await captureWithText(page, 'has been deleted', 'delete-account-done');
});

test('settings empty, loading and error states', async ({page}) => {
  await stallRequests(page, '/me/deletion-preview');
  await failRequests(page, '/notification-preferences');
  await openApp(page, {session: await createAccount(), path: 'notifications'});
  await captureWithText(page, 'Nothing new yet', 'notifications-empty');
  await openLink(page, 'settings/notifications');
  await captureWithText(page, 'Retry', 'notification-choices-error');
  await openLink(page, 'settings/delete-account');
  await captureScreen(page, 'delete-account-loading');
});

test('settings with long content', async ({page}) => {
  const notifications = Array.from({length: 200}, (_, index) =>
    buildNotification({
      id: `notification-${index}`,
      kind: 'price_drop',
      title:
        'Price drop: Hand-finished solid oak extending dining table with eight chairs',
      body: 'It’s down to £1,234.56, from £1,499.00. That includes delivery and our fee.',
    }),
  );
  await stubResponse(
    page,
    '/notifications',
    buildNotificationPage(notifications),
  );
  await stubResponse(
    page,
    '/me',
    buildAccount({
      name: 'Alexandria Featherstonehaugh-Cholmondeley',
      email: null,
      pendingEmail: 'alexandria.featherstonehaugh@example.com',
      phone: '+447700900123',
    }),
  );
  await openApp(page, {session: await createAccount(), path: 'settings'});
  await captureWithText(
    page,
    'Email not confirmed',
    'settings-long',
    captureAllSizes,
  );
  await openLink(page, 'notifications');
  await captureWithText(
    page,
    'Hand-finished',
    'notifications-long',
    captureAllSizes,
  );
});
