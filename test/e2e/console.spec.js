import {failRequests} from '../../dev/screenshots/capture';
import {listAccessibilityViolations} from '../support/accessibility';
import {expect, test, waitForEmailText} from '../support/browser';
import {
  CONSOLE_OPTIONS,
  createTask,
  openConsole,
  openSection,
  openTask,
} from '../support/console';
import {pressButton} from '../support/journeys';
import {callApi, createUniqueEmail} from '../support/stack';

const QUESTION_LABEL = 'Question for Sam Taylor';

test.use(CONSOLE_OPTIONS);

function fetchCustomerTask({session, task}) {
  return callApi(`GET /tasks/${task.id}`, {session});
}

test('an emailed link survives being opened, and signs in the tab that asked for it', async ({
  page,
  context,
}) => {
  const email = 'daniel.moss@example.com';
  await page.goto('/');
  await page.getByLabel('Work email').fill(email);
  await pressButton(page, 'Email me a sign-in link');
  const linkPage = await context.newPage();
  await linkPage.goto(await waitForEmailText(email, /http\S+#token=\S+/));
  await expect(linkPage.getByText('You’re nearly in')).toBeVisible();

  await linkPage.reload();
  await pressButton(linkPage, 'Sign in to the console');

  await expect(linkPage).toHaveURL('/queue');
  await expect(page.getByRole('banner')).toContainText('Daniel Moss');
});

test('a task appears live in the queue, with its reason', async ({page}) => {
  await openConsole(page, '/queue');
  await page.getByLabel('Reason').selectOption('Reply unclear');
  await expect(page.getByRole('list', {name: 'Tasks'})).toBeVisible();

  const {task} = await createTask('unclear_reply');

  await expect(page.locator(`[href="/queue/${task.id}"]`)).toContainText(
    'Reply unclear',
  );
});

test('confirming £30 charges the £3.00 that was previewed', async ({page}) => {
  const {session} = await openTask(page, 'unverified_reply');
  await expect(page.getByLabel('Outcome')).toContainText('(10%)£3.00');

  await page.getByLabel('How did you verify it?').fill('Called the shop');
  await pressButton(page, 'Confirm success');

  await expect(page.getByLabel('Timeline')).toContainText('By Olivia Grant');
  const {items} = await callApi('GET /fees', {session});
  expect(items.filter(fee => fee.sourceType === 'task')).toMatchObject([
    {amountPence: 300},
  ]);
});

test('a lesser sum can be confirmed only once the customer accepts it', async ({
  page,
}) => {
  const {session, task} = await openTask(page, 'unverified_reply');
  const confirmButton = page.getByRole('button', {name: 'Confirm success'});
  await page.getByLabel('Amount recovered').fill('20');
  await page.getByLabel('How did you verify it?').fill('Called the shop');
  await expect(page.getByText('The customer hasn’t agreed')).toBeVisible();
  await expect(confirmButton).toBeDisabled();

  await pressButton(page, 'Enter offer');
  await page.getByLabel('Amount', {exact: true}).fill('£20');
  await pressButton(page, 'Send offer');
  await expect(page.getByText('Awaiting answer')).toBeVisible();
  const {decision} = await fetchCustomerTask({session, task});
  await callApi(`POST /tasks/${task.id}/decisions/${decision.eventId}`, {
    session,
    body: {isAccepted: true},
  });

  await expect(page.getByLabel('Outcome')).toContainText(/£2\.00/);
});

test('confirming a cancellation records its end date and final payment', async ({
  page,
}) => {
  const customer = await openTask(page, 'cancellation_in_progress');

  await page.getByLabel('End date').fill('2030-02-01');
  await page.getByLabel('Final payment').fill('£12');
  await page.getByLabel('How did you verify it?').fill('Called them');
  await pressButton(page, 'Confirm success');

  await expect(page.getByLabel('Outcome')).toContainText('Our fee£3.00');
  expect((await fetchCustomerTask(customer)).outcome).toMatchObject({
    endDate: '2030-02-01',
    finalPaymentPence: 1200,
  });
});

test('marking a task as failed tells the customer why', async ({page}) => {
  const customer = await openTask(page, 'unclear_reply');

  await pressButton(page, 'Mark as failed');
  await page.getByLabel('Message to the customer').fill('They won’t move.');
  await pressButton(page.getByRole('dialog'), 'Mark as failed');

  await expect(page.getByLabel('Outcome')).toContainText('there’s no fee');
  const {status, events} = await fetchCustomerTask(customer);
  expect([status, events[0].body]).toEqual(['failed', 'They won’t move.']);
});

test('withdrawing an offer returns the task to the queue', async ({page}) => {
  const customer = await openTask(page, 'price_offer');

  await pressButton(page, 'Withdraw request');

  await expect(page.getByLabel('Next step')).toContainText('Request withdrawn');
  expect((await fetchCustomerTask(customer)).decision).toBeNull();
});

for (const [action, expectedOutcome] of Object.entries({
  'Refund the fee': {isContested: true, isFeeRefunded: true},
  'Keep the outcome': {isContested: false, isFeeRefunded: false},
})) {
  test(`“${action}” settles a contested outcome`, async ({page}) => {
    const customer = await openTask(page, 'contested_outcome');

    await pressButton(page, action);
    await page.getByLabel('Message to the customer').fill('We rang them.');
    await pressButton(page.getByRole('dialog'), action);

    await expect(page.getByLabel('Timeline')).toContainText('We rang them.');
    expect((await fetchCustomerTask(customer)).outcome).toMatchObject(
      expectedOutcome,
    );
  });
}

test('a call is logged as internal, and markup in it stays text', async ({
  page,
}) => {
  await openTask(page, 'unclear_reply');

  await pressButton(page, 'Log call or note');
  await page.getByLabel('Note', {exact: true}).fill('Ask for <b>Jo</b>');
  await page.getByLabel('I called the provider').check();
  await pressButton(page, 'Log call');

  await expect(
    page.getByLabel('Timeline').getByRole('listitem').first(),
  ).toContainText(/We called Kestrel MobileInternal.*Ask for <b>Jo<\/b>/);
  await expect(page.getByLabel('Note', {exact: true})).toHaveValue('');
});

test('an operator’s email reaches the provider', async ({page}) => {
  const {task} = await openTask(page, 'unclear_reply');
  const text = `Please explain your reply to ${task.reference}`;

  await pressButton(page, 'Email provider');
  await page.getByLabel('Email to').fill(text);
  await pressButton(page, 'Send email');

  expect(
    await waitForEmailText('help@kestrel-mobile.example', new RegExp(text)),
  ).toBe(text);
});

test('a task that an operator takes appears under Mine', async ({page}) => {
  await openTask(page, 'unclear_reply');
  await page.getByLabel('Assignee').selectOption('Mine');
  await expect(page.getByText('No tasks match')).toBeVisible();

  await page.getByLabel('Assigned to').selectOption('You');

  await expect(page.getByRole('list', {name: 'Tasks'})).toContainText('You');
});

test('a snoozed task moves to Waiting', async ({page}) => {
  const {task} = await openTask(page, 'unclear_reply');

  await pressButton(page, 'Snooze');
  await pressButton(page.getByRole('dialog'), 'Snooze');

  await expect(page.getByText('No tasks match')).toBeVisible();
  await page.goto(`/waiting?search=${task.reference}`);
  await expect(page.getByRole('list', {name: 'Tasks'})).toContainText(
    /Snoozed.*09:00/,
  );
});

test('approving a customer’s provider sends the held letter', async ({
  page,
}) => {
  const address = createUniqueEmail();
  const {task} = await openTask(page, 'held_letter');

  await page.getByRole('link', {name: 'Check the provider'}).click();
  await page.getByLabel('Company name').fill(`Summit ${task.reference}`);
  await page.getByLabel('Contact address').fill(address);
  await pressButton(page, 'Approve and save');

  expect(await waitForEmailText(address, /TP-\w+/)).toBe(task.reference);
});

test('a suggested reply domain survives a reload', async ({page}) => {
  await openTask(page, 'held_letter');
  await page.getByRole('link', {name: 'Check the provider'}).click();
  await page.getByLabel('Contact address').fill('help@summit.example');

  await pressButton(page, 'Add summit.example');
  await page.reload();

  await expect(page.getByLabel('Reply domains')).toHaveValue('summit.example');
});

test('typed text survives a live update that ends the task', async ({page}) => {
  const {session, task} = await openTask(page, 'unclear_reply');
  await page.getByLabel(QUESTION_LABEL).fill('Half a thought');

  await callApi(`POST /tasks/${task.id}/cancel`, {session});

  await expect(page.getByText('Customer cancelled this task')).toBeVisible();
  await expect(page.getByLabel(QUESTION_LABEL)).toHaveValue('Half a thought');
});

test('typed text survives a failed send and a reload', async ({page}) => {
  const {task} = await openTask(page, 'unclear_reply');
  await failRequests(page, `/operator/tasks/${task.id}/request`);
  await page.getByLabel(QUESTION_LABEL).fill('Half a thought');

  await pressButton(page, 'Send');
  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await page.reload();

  await expect(page.getByLabel(QUESTION_LABEL)).toHaveValue('Half a thought');
});

test('sending is disabled while offline', async ({page, context}) => {
  await openTask(page, 'unclear_reply');

  await context.setOffline(true);

  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('evidence opens, downloads and closes by keyboard', async ({page}) => {
  await openTask(page, 'unverified_reply');
  const thumbnail = page.getByRole('button', {name: 'Open chipped-vase.jpg'});
  const download = page.waitForEvent('download');

  await thumbnail.press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  expect((await download).suggestedFilename()).toBe('chipped-vase.jpg');
  await page.keyboard.press('Escape');

  await expect(thumbnail).toBeFocused();
});

test('no page has an accessibility violation', async ({page}) => {
  await openTask(page, 'unverified_reply');
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await page.getByRole('link', {name: 'Edit provider'}).click();
  await expect(page.getByLabel('Contact address')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await openSection(page, 'Retailers');
  await expect(page.getByRole('table')).toContainText('Harbour Home');
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await pressButton(page, 'Sign out');
  await expect(page.getByLabel('Work email')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
