import {screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {buildBankConnection} from '../../../test/support/fixtures/banking';
import {renderApp} from '../../../test/support/renderApp';
import {renderScreen} from '../../../test/support/renderScreen';
import {BankCallbackScreen} from './BankCallbackScreen';

const NEW_CONNECTION = buildBankConnection({
  syncStatus: 'syncing',
  lastSyncedAt: null,
});

it.each(['#', '?', '?source=bank#'])(
  'submits the response that follows "%s" once, from a cold start',
  async separator => {
    const api = mockApi({'POST /bank-connections': NEW_CONNECTION});

    await renderApp({
      path: `bank-callback${separator}code=a%2Fb&id_token=x.y.z&state=s1`,
    });

    await screen.findByText('Thornbury Bank is connected');
    expect(api.listRequests('POST /bank-connections')).toMatchObject([
      {body: {code: 'a/b', idToken: 'x.y.z', state: 's1'}},
    ]);
  },
);

it.each([
  [/We’re reading/, NEW_CONNECTION],
  [/We’ve read your payments/, buildBankConnection()],
  [/hasn’t sent your payments/, {...NEW_CONNECTION, syncStatus: 'failed'}],
])('reports the first sync as %s', async (expectedText, connection) => {
  mockApi({
    'POST /bank-connections': NEW_CONNECTION,
    'GET /bank-connections': [connection],
  });

  await renderScreen(BankCallbackScreen);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it.each([
  ['bank_consent_denied', 'Try again', 'ChooseBank'],
  ['bank_state_invalid', 'See your banks', 'BankConnections'],
])('leads from %s through "%s" to %s', async (code, name, expectedRoute) => {
  mockApi({'POST /bank-connections': respondWithError(400, code)});
  const {user} = await renderScreen(BankCallbackScreen, {
    otherRoutes: [expectedRoute],
  });

  await user.press(await screen.findByRole('button', {name}));

  expect(screen.getByText(`Opened ${expectedRoute}`)).toBeVisible();
});

it('retries after a server error', async () => {
  const api = mockApi({
    'POST /bank-connections': respondWithError(503, 'database_unavailable'),
  });
  const {user} = await renderScreen(BankCallbackScreen);
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  api.routes['POST /bank-connections'] = NEW_CONNECTION;

  await user.press(retryButton);

  expect(await screen.findByText('Thornbury Bank is connected')).toBeVisible();
});
