import {screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../test/support/fakeApi';
import {
  buildProvider,
  buildReminder,
} from '../../test/support/fixtures/providers';
import {renderScreen} from '../../test/support/renderScreen';
import {getUkMoment} from '../utils/dates';
import {ContractReminder} from './ContractReminder';

function getFutureDate(dayCount) {
  return getUkMoment().add(dayCount, 'days').format('YYYY-MM-DD');
}

function mockReminders(reminders) {
  return mockApi({
    'GET /contract-reminders': () => ({noticeDays: 40, reminders}),
    'POST /contract-reminders': ({body}) => {
      reminders.push(buildReminder({contractEndDate: body.contractEndDate}));
      return reminders[0];
    },
    'DELETE /contract-reminders/reminder-1': () => {
      reminders.pop();
    },
  });
}

function renderReminders(...dayCounts) {
  return renderScreen(() =>
    dayCounts.map(dayCount => (
      <ContractReminder
        key={dayCount}
        provider={buildProvider()}
        contractEndDate={getFutureDate(dayCount)}
      />
    )),
  );
}

it('sets a reminder when the user asks for one', async () => {
  mockReminders([]);
  const {user} = await renderReminders(90);

  await user.press(await screen.findByRole('button', {name: 'Remind me'}));

  expect(await screen.findByText(/Reminder set for 21 May/)).toBeVisible();
});

it('turns a reminder off', async () => {
  mockReminders([buildReminder({contractEndDate: getFutureDate(90)})]);
  const {user} = await renderReminders(90);

  await user.press(await screen.findByRole('button', {name: 'Turn off'}));

  expect(await screen.findByText('Want a reminder?')).toBeVisible();
});

it('is offered 41 days before the end, but not 40', async () => {
  mockReminders([]);

  await renderReminders(40, 41);

  expect(await screen.findAllByText('Want a reminder?')).toHaveLength(1);
});

it('reports a failure to save', async () => {
  const {routes} = mockReminders([]);
  routes['POST /contract-reminders'] = respondWithError(500, 'internal_error');
  const {user} = await renderReminders(90);

  await user.press(await screen.findByRole('button', {name: 'Remind me'}));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
