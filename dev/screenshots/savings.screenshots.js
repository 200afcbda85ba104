import {openApp, openLink, test} from '../../test/support/browser';
import {pressButton, waitForText} from '../../test/support/journeys';
import {callApi, createAccount} from '../../test/support/stack';
import {urls} from '../scripts/addresses';
import {
  captureAllSizes,
  captureScreen,
  failRequests,
  stallRequests,
} from './capture';

const TASK_SCENARIOS = [
  'retention_offer',
  'partial_refund_offer',
  'voucher_offer',
  'exit_fee',
  'accepted_offer',
  'provider_question',
  'account_holder_request',
  'escalation_request',
  'operator_request',
  'held_letter',
  'lowered_bill',
  'completed_cancellation',
  'completed_refund',
  'completed_replacement',
  'contested_outcome',
  'failed_bill',
  'cancelled_task',
];

function selectTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

/** Opens the one task of a new account that has a saved card. */
async function openScenarioTask(page, scenario) {
  const session = await createAccount('saved_card', scenario);
  const {items} = await callApi('GET /tasks', {session});
  await openApp(page, {session, path: `tasks/${items[0].id}`});
  await page.getByRole('heading', {name: 'Details'}).waitFor();
}

test('savings tabs', async ({page}) => {
  await openApp(page, {session: await createAccount('past_tasks')});
  await waitForText(page, 'An offer is waiting for you');
  await captureScreen(page, 'savings-home-banner');
  await selectTab(page, 'Savings');
  await waitForText(page, 'Needs you');
  await captureAllSizes(page, 'savings');
  await selectTab(page, 'Subscriptions');
  await captureScreen(page, 'savings-subscriptions');
  await pressButton(page, /Saved so far/);
  await captureAllSizes(page, 'savings-breakdown');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await selectTab(page, 'Disputes');
  await captureScreen(page, 'savings-disputes-offline');
});

test('savings empty', async ({page}) => {
  await openApp(page, {session: await createAccount(), path: 'savings'});
  await waitForText(page, 'Paying too much?');
  await captureAllSizes(page, 'savings-empty');
  await selectTab(page, 'Subscriptions');
  await captureScreen(page, 'savings-empty-subscriptions');
  await pressButton(page, /Saved so far/);
  await captureScreen(page, 'savings-breakdown-empty');
});

test('savings loading and error', async ({page}) => {
  await stallRequests(page, '/savings');
  await stallRequests(page, '/tasks');
  await openApp(page, {session: await createAccount(), path: 'savings'});
  await waitForText(page, 'Saved so far');
  await captureScreen(page, 'savings-loading');
  await openLink(page, 'tasks/loading');
  await captureScreen(page, 'task-loading');
  await pressButton(page, 'Back');
  await waitForText(page, 'Your total didn’t load');
  await waitForText(page, 'That didn’t load');
  await captureScreen(page, 'savings-error');
});

test('savings hard content', async ({page}) => {
  const session = await createAccount('price_offer');
  const {
    items: [task],
  } = await callApi('GET /tasks', {session});
  const savings = await callApi('GET /savings', {session});
  const provider = {
    ...task.provider,
    name: 'The North Yorkshire and Humberside Community Fibre Co-operative',
  };
  const items = Array.from({length: 200}, (_, index) => ({
    ...task,
    id: `task-${index}`,
    provider,
    costPence: 123456,
  }));
  const responses = {
    '/tasks?*': {items, nextCursor: null},
    '/savings': {
      ...savings,
      totalPence: 1234567,
      monthlyPence: 123456,
      attentionCounts: {bill: 200, cancellation: 12, dispute: 3},
    },
  };
  for (const [path, json] of Object.entries(responses)) {
    await page.route(urls.api + path, route => route.fulfill({json}));
  }
  await openApp(page, {session, path: 'savings'});
  await waitForText(page, 'Needs you');
  await captureAllSizes(page, 'savings-hard');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'savings-collapsed');
  await selectTab(page, 'Subscriptions');
  await captureScreen(page, 'savings-expanded');
});

test('new task', async ({page}) => {
  await openApp(page, {
    session: await createAccount('saved_card'),
    path: 'savings',
  });
  await pressButton(page, 'New task');
  await waitForText(page, '10%');
  await captureAllSizes(page, 'new-task');
  await pressButton(page, /^Lower a bill We/);
  await captureScreen(page, 'new-task-source');
  await pressButton(page, /^Type the details/);
  await captureScreen(page, 'task-form');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'task-form-invalid');

  await page.getByLabel('Company', {exact: true}).fill('Kestrel');
  await pressButton(page, /^Kestrel Mobile/);
  await page.getByLabel('What you pay').fill('28');
  await pressButton(page, 'Back');
  await waitForText(page, 'Draft saved');
  await openLink(page, 'savings');
  await captureScreen(page, 'savings-draft');
  await page.getByText('Draft saved').waitFor({state: 'hidden'});
  await pressButton(page, /^Kestrel Mobile/);
  await page.getByLabel('Account number').fill('KM-5521');
  await pressButton(page, 'Choose from a calendar');
  await pressButton(page, 'Next year');
  await captureAllSizes(page, 'task-form-calendar');
  await page.getByRole('radio', {name: / 14 /}).click();
  await captureAllSizes(page, 'task-form-resumed');
  await pressButton(page, 'Continue');
  await waitForText(page, 'What you’re allowing');
  await pressButton(page, /Is there a cheaper plan/);
  await page.getByRole('radio', {name: '20 GB', exact: true}).click();
  await waitForText(page, 'Cheapest');
  await captureScreen(page, 'deals-save-allowance');
  await pressButton(page, 'Use 20 GB for this bill');
  await waitForText(page, 'Similar plans start at');
  await page.getByText('Ready when you are').scrollIntoViewIfNeeded();
  await captureAllSizes(page, 'task-approval');
  await pressButton(page, 'Read the email before it goes');
  await captureScreen(page, 'task-email-preview');
  await pressButton(page, 'Back');
  await pressButton(page, 'Approve and start now');
  await waitForText(page, 'We’ll chase');
  await captureAllSizes(page, 'task-in-progress');
  await pressButton(page, 'More options');
  await captureScreen(page, 'task-menu');
  await pressButton(page, 'Cancel this task');
  await captureScreen(page, 'task-cancel');
  await pressButton(page, 'Cancel task');
  await waitForText(page, 'We’ve stopped');
});

test('dispute forms', async ({page}) => {
  await openApp(page, {
    session: await createAccount('placed_order'),
    path: 'orders',
  });
  await pressButton(page, /Harbour Home/);
  await pressButton(page, 'Report a problem');
  await page.getByRole('radio', {name: 'Damaged item'}).click();
  await captureAllSizes(page, 'report-problem');
  await page.getByLabel('Amount to claim').fill('300');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'report-problem-invalid');
  await page.getByLabel('Amount to claim').fill('30');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Add a card to continue');
  await captureScreen(page, 'task-approval-no-card');
  await pressButton(page, 'Back');
  await captureScreen(page, 'order-with-dispute');

  await openLink(page, 'new-task/dispute');
  await page.getByRole('radio', {name: 'Charged after cancelling'}).click();
  await captureScreen(page, 'task-form-dispute');
  await page.context().setOffline(true);
  await pressButton(page, 'Back');
  await waitForText(page, 'We couldn’t save your draft');
  await captureScreen(page, 'task-form-offline');
});

test('price offer', async ({page}) => {
  await openScenarioTask(page, 'price_offer');
  await captureAllSizes(page, 'task-price-offer');
  await failRequests(page, '/tasks', 409, 'decision_superseded');
  await pressButton(page, 'Accept offer');
  await captureScreen(page, 'task-superseded');
  await stallRequests(page, '/tasks');
  await pressButton(page, 'Accept offer');
  await captureScreen(page, 'task-submitting');
});

test('price offer offline', async ({page}) => {
  await openScenarioTask(page, 'price_offer');
  await page.context().setOffline(true);
  await captureScreen(page, 'task-offline');
});

test('unverified email', async ({page}) => {
  await openScenarioTask(page, 'unverified_reply');
  await page
    .getByRole('button', {name: /Read\sit/})
    .first()
    .click();
  await captureScreen(page, 'task-email-unverified');
});

for (const scenario of TASK_SCENARIOS) {
  test(`task ${scenario}`, async ({page}) => {
    await openScenarioTask(page, scenario);
    await captureScreen(page, `task-${scenario.replaceAll('_', '-')}`);
  });
}
