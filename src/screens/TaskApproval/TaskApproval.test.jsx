import {screen} from '@testing-library/react-native';

import {
  mockApi,
  neverRespond,
  respondWithError,
} from '../../../test/support/fakeApi';
import {buildPaymentSettings} from '../../../test/support/fixtures/fees';
import {
  buildTask,
  buildUnapprovedTask,
} from '../../../test/support/fixtures/tasks';
import {renderScreen} from '../../../test/support/renderScreen';
import {TaskDetailScreen} from '../TaskDetail/TaskDetailScreen';

const TASK_ROUTE = 'GET /tasks/task-1';
const APPROVE_ROUTE = 'POST /tasks/task-1/approve';

async function renderApproval(routes) {
  const api = mockApi({
    [TASK_ROUTE]: buildUnapprovedTask(),
    'GET /payment-method': buildPaymentSettings(),
    ...routes,
  });
  const {device, user} = await renderScreen(TaskDetailScreen, {
    params: {taskId: 'task-1'},
    otherRoutes: ['AddCard'],
  });
  await screen.findByText('What you’re allowing');
  return {
    api,
    device,
    pressButton: async name =>
      user.press(await screen.findByRole('button', {name})),
  };
}

it('shows the scope, the worked fee and the card', async () => {
  await renderApproval();

  expect(screen.getByText(/^Ask Brightline for a lower price/)).toBeVisible();
  expect(screen.getByText(/that’s £3\.75/)).toBeVisible();
  expect(await screen.findByText(/Visa ending 4242/)).toBeVisible();
});

it('shows the started task with a haptic, without waiting for a refetch', async () => {
  const {api, device, pressButton} = await renderApproval({
    [APPROVE_ROUTE]: buildTask(),
  });
  api.routes[TASK_ROUTE] = neverRespond;

  await pressButton('Approve and start now');

  expect(await screen.findByText('Waiting for their reply.')).toBeVisible();
  expect(device.haptics.impactCount).toBe(1);
});

it('ignores a second press while approving', async () => {
  const {api, pressButton} = await renderApproval({
    [APPROVE_ROUTE]: neverRespond,
  });

  await pressButton('Approve and start now');
  await pressButton('Approve and start now');

  expect(api.listRequests(APPROVE_ROUTE)).toHaveLength(1);
});

it('requires a second approval, of the new version, when the terms changed', async () => {
  const {api, pressButton} = await renderApproval({
    [APPROVE_ROUTE]: respondWithError(409, 'task_terms_changed'),
  });
  const {terms} = buildUnapprovedTask();
  api.routes[TASK_ROUTE] = buildUnapprovedTask({
    termsVersion: 2,
    terms: {...terms, scope: 'New scope'},
  });

  await pressButton('Approve and start now');
  await screen.findByText('New scope');
  expect(screen.getByText(/then approve again/)).toBeVisible();
  await pressButton('Approve and start now');

  expect(api.listRequests(APPROVE_ROUTE)).toMatchObject([
    {body: {termsVersion: 1}},
    {body: {termsVersion: 2}},
  ]);
});

it('asks for a card before approval', async () => {
  const {pressButton} = await renderApproval({
    'GET /payment-method': buildPaymentSettings({
      paymentMethod: null,
      needsPaymentMethod: true,
    }),
  });

  await pressButton('Add a card to continue');

  expect(screen.getByText('Opened AddCard')).toBeVisible();
});
