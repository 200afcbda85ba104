import {act, screen} from '@testing-library/react-native';

import {renderLiveApp} from '../support/renderApp';
import {callApi, createAccount} from '../support/stack';

async function fetchOnlyTask(session) {
  const {items} = await callApi('GET /tasks', {session});
  expect(items).toHaveLength(1);
  return items[0];
}

async function listTaskFeeAmounts(session) {
  const {items} = await callApi('GET /fees', {session});
  return items
    .filter(charge => charge.sourceType === 'task')
    .map(charge => charge.amountPence);
}

async function openScenarioTask(scenario) {
  const session = await createAccount('saved_card', scenario);
  const task = await fetchOnlyTask(session);
  const app = await renderLiveApp({session, path: `tasks/${task.id}`});
  await screen.findByRole('heading', {name: task.provider.name});
  return {...app, session, task};
}

async function postOperatorAction(task, action, body) {
  const session = await callApi('POST /dev/sessions', {
    body: {email: 'operator@example.com'},
  });
  await callApi(`POST /operator/tasks/${task.id}/${action}`, {
    session,
    body,
  });
}

it('check 6: creates a dispute awaiting approval for a £30 damaged item, with the 10% terms', async () => {
  const session = await createAccount('saved_card', 'placed_order');
  const {items: orders} = await callApi('GET /orders', {session});
  const {user} = await renderLiveApp({session, path: `orders/${orders[0].id}`});

  await user.press(
    await screen.findByRole('button', {name: 'Report a problem'}),
  );
  await user.press(await screen.findByRole('radio', {name: 'Damaged item'}));
  await user.clear(screen.getByLabelText('Amount to claim'));
  await user.type(screen.getByLabelText('Amount to claim'), '30');
  await user.press(screen.getByRole('button', {name: 'Continue'}));

  expect(
    await screen.findByText(
      /you pay 10% .* Get £30\.00 back and that’s £3\.00/,
    ),
  ).toBeVisible();
  expect(await fetchOnlyTask(session)).toMatchObject({
    type: 'dispute',
    status: 'awaiting_approval',
    disputeReason: 'damaged_item',
    claimedPence: 3000,
    orderId: orders[0].id,
  });
});

it('check 7: succeeds with one £3.00 fee when the operator confirms £30 recovered', async () => {
  const {session, task} = await openScenarioTask('dispute_in_progress');

  await postOperatorAction(task, 'confirmation', {
    kind: 'refund',
    amountPence: 3000,
    verification: 'Confirmed by phone.',
  });

  expect(
    await screen.findByRole('heading', {name: '£30.00 refunded'}),
  ).toBeVisible();
  expect((await fetchOnlyTask(session)).status).toBe('succeeded');
  expect(await listTaskFeeAmounts(session)).toEqual([300]);
});

it('check 8: creates no fee for a failed bill task', async () => {
  const {session, task} = await openScenarioTask('bill_in_progress');

  await postOperatorAction(task, 'failure', {
    text: 'They won’t lower the price.',
  });

  expect(
    await screen.findByRole('heading', {name: 'Didn’t work'}),
  ).toBeVisible();
  expect((await fetchOnlyTask(session)).status).toBe('failed');
  expect(await listTaskFeeAmounts(session)).toEqual([]);
});

it('check 9: charges £3.00 for cancelling a £12 a month subscription', async () => {
  const {session, task} = await openScenarioTask('cancellation_in_progress');
  expect(task.monthlyCostPence).toBe(1200);

  await postOperatorAction(task, 'confirmation', {
    kind: 'cancellation',
    verification: 'Confirmed by phone.',
  });

  expect(await screen.findByText('£3.00')).toBeVisible();
  expect(await listTaskFeeAmounts(session)).toEqual([300]);
});

it('check 10: shows Accept and Reject when the operator logs a decision request', async () => {
  const {session, task} = await openScenarioTask('dispute_in_progress');

  await postOperatorAction(task, 'request', {
    text: 'May they collect the vase first?',
    isDecision: true,
  });

  expect(await screen.findByRole('button', {name: 'Accept'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Reject'})).toBeEnabled();
  expect((await fetchOnlyTask(session)).status).toBe('needs_decision');
});

it('check 12: disables Approve and shows the notice when offline', async () => {
  const {device, session, user} = await openScenarioTask(
    'bill_awaiting_approval',
  );
  await act(async () => device.network.simulateConnection(false));
  const approveButton = screen.getByRole('button', {
    name: 'Approve and start now',
  });

  await user.press(approveButton);

  expect(approveButton).toBeDisabled();
  expect(
    screen.getByText('You’re offline. Reconnect to approve or decide.'),
  ).toBeVisible();
  expect((await fetchOnlyTask(session)).status).toBe('awaiting_approval');
});
