import {screen} from '@testing-library/react-native';

import {
  failToConnect,
  mockApi,
  respondWithError,
} from '../../../test/support/fakeApi';
import {buildProvider} from '../../../test/support/fixtures/providers';
import {
  buildTask,
  buildUnapprovedTask,
} from '../../../test/support/fixtures/tasks';
import {renderApp} from '../../../test/support/renderApp';
import {renderScreen} from '../../../test/support/renderScreen';
import {TaskFormScreen} from './TaskFormScreen';

jest.mock('../../utils/createUuid', () => ({createUuid: () => 'task-1'}));

const SAVE_ROUTE = 'PUT /tasks/task-1';
const PREFILL = {
  provider: buildProvider(),
  accountNumber: 'BL-2048',
  costPence: 4200,
};

let api;

beforeEach(() => {
  api = mockApi({[SAVE_ROUTE]: buildUnapprovedTask()});
});

function listSavedInputs() {
  return api.listRequests(SAVE_ROUTE).map(request => request.body);
}

function renderForm(params) {
  return renderScreen(TaskFormScreen, {
    params: {type: 'bill', ...params},
    otherRoutes: ['Tabs', 'TaskDetail'],
  });
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', {name}));
}

it('names each missing field and saves nothing', async () => {
  const {user} = await renderForm();

  await pressButton(user, 'Continue');

  expect(screen.getByText('Choose the company.')).toBeVisible();
  expect(screen.getByText(/Enter an amount/)).toBeVisible();
  expect(
    screen.getByText(/Enter the number, or your email address/),
  ).toBeVisible();
  expect(listSavedInputs()).toEqual([]);
});

it('converts typed pounds and dates, then opens the approval', async () => {
  const {user} = await renderForm({prefill: {...PREFILL, costPence: null}});
  await user.type(await screen.findByLabelText('What you pay'), '96.5');
  await user.press(screen.getByRole('radio', {name: 'Every year'}));
  await user.type(screen.getByLabelText(/Contract end date/), '4/3/27');

  await pressButton(user, 'Continue');

  expect(await screen.findByText('Opened TaskDetail')).toBeVisible();
  expect(listSavedInputs()).toMatchObject([
    {
      type: 'bill',
      isDraft: false,
      providerId: 'provider-1',
      costPence: 9650,
      costPeriod: 'yearly',
      contractEndDate: '2027-03-04',
    },
  ]);
});

it('submits a complete reviewed bill without a press', async () => {
  await renderForm({prefill: PREFILL, isReviewed: true});

  expect(await screen.findByText('Opened TaskDetail')).toBeVisible();
  expect(listSavedInputs()).toHaveLength(1);
});

it('drops the parsed speed when the plan name is edited', async () => {
  const {user} = await renderForm({
    prefill: {...PREFILL, planName: 'Fibre 50', speedMbps: 50},
  });
  await user.type(await screen.findByLabelText(/Your plan/), '0');

  await pressButton(user, 'Continue');

  await screen.findByText('Opened TaskDetail');
  expect(listSavedInputs()).toMatchObject([
    {planName: 'Fibre 500', speedMbps: null},
  ]);
});

it('keeps the values and shows the error when saving fails', async () => {
  api.routes[SAVE_ROUTE] = respondWithError(500, 'internal_error');
  const {user} = await renderForm({prefill: PREFILL, isReviewed: true});
  await screen.findByText(/Something went wrong/);
  api.routes[SAVE_ROUTE] = buildUnapprovedTask();

  await pressButton(user, 'Continue');

  await screen.findByText('Opened TaskDetail');
  const [firstInput, secondInput] = listSavedInputs();
  expect(secondInput).toEqual(firstInput);
});

it('fills the form from a saved draft', async () => {
  api.routes['GET /tasks/task-1'] = buildUnapprovedTask({status: 'draft'});

  await renderForm({taskId: 'task-1'});

  expect(await screen.findByLabelText('What you pay')).toHaveDisplayValue(
    '42.00',
  );
  expect(screen.getByText('Brightline')).toBeVisible();
});

it('saves a new task when prefilled from an ended one', async () => {
  const {user} = await renderForm({
    prefill: buildTask({id: 'task-0', status: 'failed'}),
  });

  await pressButton(user, 'Continue');

  await screen.findByText('Opened TaskDetail');
  expect(listSavedInputs()).toMatchObject([{accountNumber: 'BL-2048'}]);
});

describe('leaving the form', () => {
  it('saves changes as a draft', async () => {
    const {user} = await renderApp({path: 'new-task/cancellation'});
    await user.type(await screen.findByLabelText('What you pay'), '12');

    await pressButton(user, 'Back');

    expect(await screen.findByText(/Draft saved/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('What you pay')).toBeNull();
    expect(listSavedInputs()).toMatchObject([
      {type: 'cancellation', isDraft: true, costPence: 1200},
    ]);
  });

  it('saves nothing without changes', async () => {
    const {user} = await renderApp({path: 'new-task/cancellation'});
    await screen.findByLabelText('What you pay');

    await pressButton(user, 'Back');

    expect(screen.queryByLabelText('What you pay')).toBeNull();
    expect(listSavedInputs()).toEqual([]);
  });

  it('keeps the form open when the draft cannot be saved', async () => {
    api.routes[SAVE_ROUTE] = failToConnect;
    const {user} = await renderApp({path: 'new-task/cancellation'});
    await user.type(await screen.findByLabelText('What you pay'), '12');

    await pressButton(user, 'Back');
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('What you pay')).toHaveDisplayValue('12');
  });
});
