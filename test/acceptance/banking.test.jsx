import {screen, waitFor} from '@testing-library/react-native';

import {getUkMoment} from '../../src/utils/dates';
import {renderLiveApp} from '../support/renderApp';
import {callApi, createAccount} from '../support/stack';

function waitForDuplicateAlert(session) {
  return waitFor(async () => {
    const {items} = await callApi('GET /alerts', {session});
    const alerts = items.filter(({kind}) => kind === 'duplicate');
    expect(alerts).toHaveLength(1);
    return alerts[0];
  });
}

it('check 11: flags two £9.99 charges a day apart as duplicates after a sync', async () => {
  const session = await createAccount('bank_unsynced');
  const {user} = await renderLiveApp({session, path: 'banks'});

  await user.press(await screen.findByRole('button', {name: 'Sync now'}));

  const {charges} = await waitForDuplicateAlert(session);
  expect(charges).toMatchObject([
    {amountPence: 999, flag: 'duplicate'},
    {amountPence: 999, flag: 'duplicate'},
  ]);
  expect(
    getUkMoment(charges[1].date).diff(getUkMoment(charges[0].date), 'days'),
  ).toBe(1);
  await user.press(screen.getByRole('button', {name: /^Alerts/}));
  expect(await screen.findByText('Charged twice?')).toBeVisible();
});
