import {screen, waitFor} from '@testing-library/react-native';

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
const NUMBER_ROUTE = 'GET /providers/provider-1/account-number';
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

describe('an account number from an earlier task', () => {
  const prefill = {provider: buildProvider(), costPence: 4200};

  beforeEach(() => {
    api.routes[NUMBER_ROUTE] = {accountNumber: 'BL-1111'};
  });

  it('is submitted without being typed again', async () => {
    const {user} = await renderForm({prefill});
    await screen.findByDisplayValue('BL-1111');

    await pressButton(user, 'Continue');

    await screen.findByText('Opened TaskDetail');
    expect(listSavedInputs()).toMatchObject([{accountNumber: 'BL-1111'}]);
  });

  it('does not replace another number', async () => {
    const {user} = await renderForm({prefill: PREFILL});
    await waitFor(() => expect(api.listRequests(NUMBER_ROUTE)).toHaveLength(1));

    await pressButton(user, 'Continue');

    await screen.findByText('Opened TaskDetail');
    expect(listSavedInputs()).toMatchObject([{accountNumber: 'BL-2048'}]);
  });

  it('is removed with its provider', async () => {
    const {user} = await renderForm({prefill});
    await screen.findByDisplayValue('BL-1111');

    await pressButton(user, /Change/);

    expect(screen.getByLabelText('Account number')).toHaveDisplayValue('');
  });

  it('is not used as an order number', async () => {
    const {user} = await renderForm({type: 'dispute', prefill});
    await screen.findByDisplayValue('BL-1111');

    await user.press(screen.getByRole('radio', {name: 'Damaged item'}));

    expect(screen.getByLabelText('Order number')).toHaveDisplayValue('');
  });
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
