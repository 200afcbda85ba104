import {screen} from '@testing-library/react-native';

import {formatShortDate, getUkMoment} from '../../src/utils/dates';
import {renderLiveApp} from '../support/renderApp';
import {callApi, createAccount} from '../support/stack';

async function openYourStore(session) {
  const {user} = await renderLiveApp({session});
  await user.press(await screen.findByRole('tab', {name: 'Your store'}));
}

it('check 1: prompts a new account to take the taste test, and shows no picks', async () => {
  await openYourStore(await createAccount());

  expect(
    await screen.findByRole('button', {name: 'Take the taste test'}),
  ).toBeVisible();
  expect(screen.queryAllByRole('checkbox', {name: /^Like /})).toEqual([]);
});

it('check 2: shows a new batch after the Friday that follows a Wednesday test', async () => {
  const session = await createAccount('taste_test_completed_on_wednesday');
  const {testCompletedAt} = await callApi('GET /taste-profile', {session});
  const friday = getUkMoment(testCompletedAt).day('Friday');

  await openYourStore(session);

  expect(
    await screen.findByText(
      new RegExp(`^24 picks, week of ${formatShortDate(friday)}`),
    ),
  ).toBeVisible();
  expect(screen.getAllByRole('checkbox', {name: /^Like /})[0]).toBeVisible();
});
