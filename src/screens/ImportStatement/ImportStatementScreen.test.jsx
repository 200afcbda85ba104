import {screen} from '@testing-library/react-native';

import {
  failToConnect,
  mockApi,
  respondWithError,
} from '../../../test/support/fakeApi';
import {buildStatementPreview} from '../../../test/support/fixtures/alerts';
import {renderScreen} from '../../../test/support/renderScreen';
import {ImportStatementScreen} from './ImportStatementScreen';

const PREVIEW_ROUTE = 'POST /statements/preview';
const IMPORT_ROUTE = 'POST /statements';

async function chooseFile(routes) {
  const fakeApi = mockApi({
    [PREVIEW_ROUTE]: buildStatementPreview(),
    [IMPORT_ROUTE]: {addedCount: 2, newAlertCount: 1},
    ...routes,
  });
  const {user, device} = await renderScreen(ImportStatementScreen, {
    otherRoutes: ['Tabs'],
  });
  device.filePicker.simulateSelection('march.csv');
  await user.press(screen.getByText('Choose a CSV file'));
  return {...fakeApi, user};
}

it('requires an account name before importing', async () => {
  const {user, listRequests} = await chooseFile();

  await user.press(await screen.findByText('Import 2 transactions'));

  expect(await screen.findByText(/Name the account/)).toBeVisible();
  expect(listRequests(IMPORT_ROUTE)).toEqual([]);
});

it('imports with the chosen account and the swapped sign', async () => {
  const {user, listRequests} = await chooseFile();
  await user.press(await screen.findByText('Swap money in and out'));
  await user.press(screen.getByText('Current account'));

  await user.press(
    await screen.findByRole('button', {
      name: 'Import 2 transactions',
      disabled: false,
    }),
  );

  await screen.findByText('Added 2 transactions. 1 new alert.');
  expect(listRequests(IMPORT_ROUTE)[0].body).toMatchObject({
    accountName: 'Current account',
    isSpendingPositive: 'true',
  });
});

it('names the row that cannot be read', async () => {
  await chooseFile({
    [PREVIEW_ROUTE]: respondWithError(422, 'statement_invalid_date', {
      lineNumber: 14,
    }),
  });

  expect(await screen.findByText('Check row 14 of march.csv')).toBeVisible();
});

it('previews an ambiguous file once the user gives the sign', async () => {
  const {user, routes} = await chooseFile({
    [PREVIEW_ROUTE]: respondWithError(422, 'statement_ambiguous_signs'),
  });
  const button = await screen.findByText(/With a minus/);
  routes[PREVIEW_ROUTE] = buildStatementPreview();

  await user.press(button);

  expect(await screen.findByText('6 Jan to 7 Jan 2025')).toBeVisible();
});

it('keeps the typed name when the import fails', async () => {
  const {user} = await chooseFile({[IMPORT_ROUTE]: failToConnect});
  await user.paste(
    await screen.findByLabelText('Which account is it from?'),
    'Joint',
  );

  await user.press(screen.getByText('Import 2 transactions'));

  expect(await screen.findByText(/We can’t reach Tuppence/)).toBeVisible();
  expect(screen.getByDisplayValue('Joint')).toBeVisible();
});
