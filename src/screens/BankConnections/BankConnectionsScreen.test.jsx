import {act, screen, waitFor} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {buildBankConnection} from '../../../test/support/fixtures/banking';
import {renderScreen} from '../../../test/support/renderScreen';
import {BankConnectionsScreen} from './BankConnectionsScreen';

const CONNECTION_PATH = '/bank-connections/connection-1';

async function renderConnection(fields, routes) {
  const api = mockApi({
    'GET /bank-connections': [buildBankConnection(fields)],
    ...routes,
  });
  const rendered = await renderScreen(BankConnectionsScreen);
  await screen.findByText('Thornbury Bank');
  return {api, ...rendered};
}

it('says that it cannot move money before any bank is connected', async () => {
  mockApi({'GET /bank-connections': []});

  await renderScreen(BankConnectionsScreen);

  expect(await screen.findByText('Tuppence cannot move money')).toBeVisible();
});

it('offers only a statement import when no bank is configured', async () => {
  mockApi({
    'GET /bank-connections': [],
    'GET /capabilities': {bankConnections: false},
  });

  await renderScreen(BankConnectionsScreen);

  expect(
    await screen.findByRole('button', {name: 'Import a statement'}),
  ).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Choose your bank'})).toBeNull();
});

it('shows progress after Sync now', async () => {
  const syncingConnection = buildBankConnection({syncStatus: 'syncing'});
  const {api, user} = await renderConnection(
    {},
    {[`POST ${CONNECTION_PATH}/sync`]: syncingConnection},
  );
  api.routes['GET /bank-connections'] = [syncingConnection];

  await user.press(screen.getByRole('button', {name: 'Sync now'}));

  expect(await screen.findByRole('button', {name: 'Syncing'})).toBeBusy();
});

it('explains a sync that the bank has rate-limited', async () => {
  const {user} = await renderConnection(
    {syncStatus: 'failed'},
    {
      [`POST ${CONNECTION_PATH}/sync`]: respondWithError(
        429,
        'bank_rate_limited',
      ),
    },
  );

  await user.press(screen.getByRole('button', {name: 'Sync now'}));

  expect(await screen.findByText(/asked us to wait/)).toBeVisible();
});

it('reconfirms consent without opening the bank', async () => {
  const {user, device} = await renderConnection(
    {needsReconfirmation: true},
    {[`POST ${CONNECTION_PATH}/reconfirm`]: buildBankConnection()},
  );

  await user.press(screen.getByRole('button', {name: 'Keep sharing'}));

  expect(await screen.findByText(/connected until 9 April/)).toBeVisible();
  expect(device.links.openedUrls).toEqual([]);
});

it('opens the consent page to reconnect an expired connection', async () => {
  const url = 'https://thornbury.example/authorize';
  const {user, device} = await renderConnection(
    {status: 'expired'},
    {'POST /bank-authorizations': {url}},
  );

  await user.press(screen.getByRole('button', {name: 'Reconnect'}));

  await waitFor(() => expect(device.links.openedUrls).toEqual([url]));
});

it('disconnects after confirmation', async () => {
  const {user} = await renderConnection(
    {},
    {[`DELETE ${CONNECTION_PATH}`]: null},
  );

  await user.press(screen.getByRole('button', {name: 'Disconnect'}));
  await user.press(screen.getByRole('button', {name: 'Disconnect bank'}));

  expect(
    await screen.findByText('Thornbury Bank is disconnected.'),
  ).toBeVisible();
});

it('disables the actions when offline', async () => {
  const {device} = await renderConnection({needsReconfirmation: true});

  await act(() => device.network.simulateConnection(false));

  for (const name of ['Keep sharing', 'Sync now', 'Disconnect']) {
    expect(screen.getByRole('button', {name})).toBeDisabled();
  }
});
