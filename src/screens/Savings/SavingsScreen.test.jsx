import {act, screen} from '@testing-library/react-native';

import {
  failToConnect,
  mockApi,
  respondWithError,
} from '../../../test/support/fakeApi';
import {
  buildSavings,
  buildTask,
  buildTaskWithDecision,
} from '../../../test/support/fixtures/tasks';
import {renderScreen} from '../../../test/support/renderScreen';
import {SavingsScreen} from './SavingsScreen';

async function renderSavings({tasks = [], routes, params} = {}) {
  const api = mockApi({
    'GET /savings': buildSavings({
      attentionCounts: {bill: 2, cancellation: 0, dispute: 0},
    }),
    'GET /fees/rates': {dispute: {percent: 10}},
    'GET /tasks': ({query}) => ({
      items: tasks.filter(task => task.type === query.type),
      nextCursor: null,
    }),
    ...routes,
  });
  const view = await renderScreen(SavingsScreen, {
    params,
    otherRoutes: ['SavingsBreakdown', 'TaskDetail', 'TaskForm'],
  });
  await screen.findByText('£30.25');
  return {...view, api};
}

it('opens the breakdown from the saved total', async () => {
  const {user} = await renderSavings();

  await user.press(
    screen.getByRole('button', {name: /£11\.00 less every month/}),
  );

  expect(screen.getByText('Opened SavingsBreakdown')).toBeVisible();
});

it('labels a tab with its attention count', async () => {
  await renderSavings();

  expect(screen.getByRole('tab', {name: 'Bills, 2 to review'})).toBeSelected();
});

it('opens a task from its offer', async () => {
  const {user, openedRoutes} = await renderSavings({
    tasks: [buildTaskWithDecision()],
  });

  await user.press(await screen.findByText('They’ve offered £31.00 a month'));

  expect(openedRoutes).toEqual([
    {name: 'TaskDetail', params: {taskId: 'task-1'}},
  ]);
});

it('resumes a draft that has no provider in its form', async () => {
  const draft = buildTask({status: 'draft', provider: null, costPence: null});
  const {user, openedRoutes} = await renderSavings({tasks: [draft]});

  await user.press(await screen.findByText('Lower a bill'));

  expect(openedRoutes).toEqual([
    {name: 'TaskForm', params: {type: 'bill', taskId: 'task-1'}},
  ]);
});

it('states the fee in the empty tab that the route names', async () => {
  await renderSavings({params: {tab: 'disputes'}});

  expect(await screen.findByText(/Then 10% of what we get back/)).toBeVisible();
});

it('shows Retry instead of the empty state when the list fails', async () => {
  await renderSavings({
    routes: {'GET /tasks': respondWithError(500, 'internal_error')},
  });

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
  expect(screen.queryByText('Paying too much?')).toBeNull();
});

it('lists an unvisited tab from the cache when offline', async () => {
  const {api, device, user} = await renderSavings({
    tasks: [buildTask({type: 'cancellation'})],
  });
  await screen.findByText('Paying too much?');
  api.routes['GET /tasks'] = failToConnect;
  await act(async () => device.network.simulateConnection(false));

  await user.press(screen.getByRole('tab', {name: 'Subscriptions'}));

  expect(screen.getByText('Brightline')).toBeVisible();
});
