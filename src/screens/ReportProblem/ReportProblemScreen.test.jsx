import {screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {buildOrder} from '../../../test/support/fixtures/orders';
import {buildUnapprovedTask} from '../../../test/support/fixtures/tasks';
import {renderScreen} from '../../../test/support/renderScreen';
import {ReportProblemScreen} from './ReportProblemScreen';

jest.mock('../../utils/createUuid', () => ({createUuid: () => 'task-1'}));

const SAVE_ROUTE = 'PUT /tasks/task-1';

async function renderReport(saveResponse = buildUnapprovedTask()) {
  const api = mockApi({
    'GET /orders/order-1': buildOrder(),
    [SAVE_ROUTE]: saveResponse,
  });
  const {user} = await renderScreen(ReportProblemScreen, {
    params: {orderId: 'order-1'},
    otherRoutes: ['TaskDetail'],
  });
  await screen.findByText('Kiln stoneware vase');
  return {
    user,
    selectOption: name => user.press(screen.getByRole('radio', {name})),
    submitForm: () =>
      user.press(screen.getByRole('button', {name: 'Continue'})),
    listSavedInputs: () =>
      api.listRequests(SAVE_ROUTE).map(request => request.body),
  };
}

it('refuses a claim above the order total', async () => {
  const {user, selectOption, submitForm, listSavedInputs} =
    await renderReport();
  await selectOption('Damaged item');
  await user.paste(screen.getByLabelText('Amount to claim'), '44.01');

  await submitForm();

  expect(screen.getByText(/You can only claim up to £44\.00/)).toBeVisible();
  expect(listSavedInputs()).toEqual([]);
});

it('claims no amount for a replacement', async () => {
  const {selectOption, submitForm, listSavedInputs} = await renderReport();
  await selectOption('Faulty item');
  await selectOption('A replacement');

  await submitForm();

  await screen.findByText('Opened TaskDetail');
  expect(listSavedInputs()).toMatchObject([
    {orderId: 'order-1', remedy: 'replacement', claimedPence: null},
  ]);
});

it('ignores an invalid amount once its field is hidden', async () => {
  const {user, selectOption, submitForm} = await renderReport();
  await selectOption('Faulty item');
  await user.clear(screen.getByLabelText('Amount to claim'));
  await submitForm();
  await selectOption('A replacement');

  await submitForm();

  expect(await screen.findByText('Opened TaskDetail')).toBeVisible();
});

it('reverts to a refund when the reason allows no replacement', async () => {
  const {selectOption, submitForm, listSavedInputs} = await renderReport();
  await selectOption('Faulty item');
  await selectOption('A replacement');
  await selectOption('Charged twice');

  await submitForm();

  await screen.findByText('Opened TaskDetail');
  expect(listSavedInputs()).toMatchObject([
    {disputeReason: 'duplicate_charge', remedy: 'refund', claimedPence: 4400},
  ]);
});

it('explains that other claims have used up the order total', async () => {
  const {selectOption, submitForm} = await renderReport(
    respondWithError(422, 'order_already_claimed'),
  );
  await selectOption('Wrong charge');

  await submitForm();

  expect(await screen.findByText(/With your other claims/)).toBeVisible();
});
