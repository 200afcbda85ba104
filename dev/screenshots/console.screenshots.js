import {expect, test} from '../../test/support/browser';
import {
  CONSOLE_OPTIONS,
  openConsole,
  openSection,
  openTask,
} from '../../test/support/console';
import {pressButton} from '../../test/support/journeys';
import {captureScreen, failRequests, stallRequests} from './capture';

test.use({...CONSOLE_OPTIONS, deviceScaleFactor: 1});

async function captureLoaded(page, name) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, `console-${name}`);
}

async function openRow(page, name) {
  await page.getByRole('listitem').getByRole('link', {name}).last().click();
  await expect(page.getByRole('heading', {name})).toBeVisible();
}

test('console sign-in', async ({page}) => {
  await page.goto('/');
  await pressButton(page, 'Email me a sign-in link');
  await captureLoaded(page, 'sign-in-invalid');
  await page.goto('/sign-in#token=incomplete');
  await pressButton(page, 'Sign in to the console');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureLoaded(page, 'sign-in-link-invalid');
});

test('console queue', async ({page, context}) => {
  await openConsole(page, '/queue');
  await captureLoaded(page, 'queue');
  await openRow(page, 'Harbour Home');
  await expect(page.getByLabel('Evidence').locator('img')).toBeVisible();
  await captureLoaded(page, 'task');
  await pressButton(page, 'Open chipped-vase.jpg');
  await captureLoaded(page, 'evidence');
  await pressButton(page, 'Close');
  await pressButton(page, 'Snooze');
  await captureLoaded(page, 'snooze');
  await pressButton(page, 'Cancel');
  await openRow(page, 'Kestrel Mobile');
  await pressButton(page, 'Enter offer');
  await pressButton(page, 'Send offer');
  await captureLoaded(page, 'offer-invalid');
  await openRow(page, 'Pulse Fitness');
  await expect(page.getByText('Fee to charge (')).toBeVisible();
  await context.setOffline(true);
  await captureLoaded(page, 'offline');
  await context.setOffline(false);
  await page.setViewportSize({width: 720, height: 860});
  await captureLoaded(page, 'task-narrow');
});

test('console waiting and closed', async ({page}) => {
  await openConsole(page, '/waiting');
  await openRow(page, 'Brightline');
  await captureLoaded(page, 'waiting');
  await openSection(page, 'Closed');
  await openRow(page, 'Reelhouse');
  await captureLoaded(page, 'closed');
  await page.getByLabel('Search tasks').fill('no such task');
  await expect(page.getByText('No tasks match')).toBeVisible();
  await captureLoaded(page, 'no-matches');
});

test('console contested outcome', async ({page}) => {
  await openTask(page, 'contested_outcome');
  await page
    .getByLabel('Note', {exact: true})
    .fill(`Case ${'1234567890'.repeat(12)}`);
  await pressButton(page, 'Save note');
  await expect(page.getByLabel('Timeline')).toContainText('Case 123');
  await captureLoaded(page, 'contested');
  await pressButton(page, 'Refund the fee');
  await page.getByLabel('Message to the customer').fill('You’re right, sorry.');
  await stallRequests(page, '/operator');
  await pressButton(page.getByRole('dialog'), 'Refund the fee');
  await captureLoaded(page, 'refund-submitting');
});

test('console providers and retailers', async ({page}) => {
  await openConsole(page, '/providers');
  await openRow(page, 'Clifton Climbing Centre');
  await captureLoaded(page, 'provider');
  await openSection(page, 'Retailers');
  await expect(page.getByRole('table')).toBeVisible();
  await captureLoaded(page, 'retailers');
});

test('console loading, error and empty', async ({page}) => {
  await stallRequests(page, '/operator');
  await openConsole(page, '/queue/any-task');
  await captureScreen(page, 'console-loading');
  await failRequests(page, '/operator');
  await page.reload();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureLoaded(page, 'error');
  await page.route('**/operator/tasks?*', route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await page.goto('/queue');
  await expect(page.getByText('All clear')).toBeVisible();
  await captureLoaded(page, 'empty');
});
