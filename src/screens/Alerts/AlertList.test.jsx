import {screen} from '@testing-library/react-native';

import {
  mockApi,
  neverRespond,
  respondWithError,
} from '../../../test/support/fakeApi';
import {
  buildDuplicateAlert,
  buildRisingAlert,
} from '../../../test/support/fixtures/alerts';
import {renderScreen} from '../../../test/support/renderScreen';
import {AlertList} from './AlertList';

const DISMISS_ROUTE = 'PUT /alerts/alert-1/dismissal';

async function renderAlerts(alerts, routes) {
  let isDismissed = false;
  const fakeApi = mockApi({
    'GET /alerts': () => ({items: isDismissed ? [] : alerts, nextCursor: null}),
    [DISMISS_ROUTE]: () => {
      isDismissed = true;
    },
    'DELETE /alerts/alert-1/dismissal': () => {
      isDismissed = false;
    },
    ...routes,
  });
  const otherRoutes = ['TaskForm', 'TaskDetail'];
  return {...fakeApi, ...(await renderScreen(AlertList, {otherRoutes}))};
}

it('shows both charges of a duplicate', async () => {
  await renderAlerts([buildDuplicateAlert()]);

  expect(await screen.findByText('Mon 6 Jan 2025')).toBeVisible();
  expect(screen.getByText('Tue 7 Jan 2025')).toBeVisible();
});

it('labels the chart of a rise with its payments', async () => {
  await renderAlerts([buildRisingAlert()]);

  const name = /£24.00 on 7 December 2024, £28.00 on 7 January 2025/;
  expect(await screen.findByRole('img', {name})).toBeVisible();
});

it('opens the task form with the prefill', async () => {
  const alert = buildDuplicateAlert();
  const {user, openedRoutes} = await renderAlerts([alert]);

  await user.press(await screen.findByText('Start task'));

  expect(openedRoutes[0].params).toEqual({
    type: 'dispute',
    prefill: alert.prefill,
  });
});

it('shows an existing task instead of Start task', async () => {
  const task = {id: 'task-1', type: 'dispute', status: 'in_progress'};
  const {user, openedRoutes} = await renderAlerts([
    buildDuplicateAlert({task}),
  ]);
  const link = await screen.findByText('View task');
  expect(screen.queryByText('Start task')).toBeNull();

  await user.press(link);

  expect(openedRoutes[0].params).toEqual({taskId: 'task-1'});
});

it('removes a dismissed alert before the server answers', async () => {
  const {user} = await renderAlerts([buildRisingAlert()], {
    [DISMISS_ROUTE]: neverRespond,
  });

  await user.press(await screen.findByText('Dismiss'));

  expect(screen.queryByText('This bill went up')).toBeNull();
});

it('restores a dismissed alert on Undo', async () => {
  const {user} = await renderAlerts([buildRisingAlert()]);
  await user.press(await screen.findByText('Dismiss'));

  await user.press(await screen.findByText('Undo'));

  expect(await screen.findByText('This bill went up')).toBeVisible();
});

it('rolls back a dismissal that fails', async () => {
  const {user} = await renderAlerts([buildRisingAlert()], {
    [DISMISS_ROUTE]: respondWithError(500, 'internal_error'),
  });

  await user.press(await screen.findByText('Dismiss'));

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('This bill went up')).toBeVisible();
});

it('offers to ignore the merchant when a duplicate is dismissed', async () => {
  const {user, listRequests} = await renderAlerts([buildDuplicateAlert()]);
  await user.press(await screen.findByText('Dismiss'));

  await user.press(screen.getByText('Always ignore their repeats'));

  await screen.findByText('We’ll ignore repeats from Reelhouse.');
  expect(listRequests(DISMISS_ROUTE)[0].body).toEqual({ignoresMerchant: true});
});

it('offers a bank connection when empty', async () => {
  await renderAlerts([], {'GET /capabilities': {bankConnections: true}});

  expect(await screen.findByText('Connect a bank')).toBeVisible();
});

it('offers only an import when no bank is configured', async () => {
  await renderAlerts([]);

  expect(await screen.findByText('Import a statement')).toBeVisible();
  expect(screen.queryByText('Connect a bank')).toBeNull();
});
