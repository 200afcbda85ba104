import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {
  buildProvider,
  buildReminder,
} from '../../../test/support/fixtures/providers';
import {renderScreen} from '../../../test/support/renderScreen';
import {ContractRemindersScreen} from './ContractRemindersScreen';

function mockReminder(reminder) {
  return mockApi({
    'GET /contract-reminders': {noticeDays: 40, reminders: [reminder]},
    'DELETE /contract-reminders/reminder-1': null,
  });
}

it('starts a prefilled bill task from a sent reminder', async () => {
  mockReminder(buildReminder({isSent: true}));
  const {user, openedRoutes} = await renderScreen(ContractRemindersScreen, {
    otherRoutes: ['TaskForm'],
  });

  await user.press(await screen.findByText('Lower this bill'));

  expect(openedRoutes[0].params).toEqual({
    type: 'bill',
    prefill: {provider: buildProvider(), contractEndDate: '2027-06-30'},
  });
});

it('shows the empty state once the last reminder is turned off', async () => {
  const {routes} = mockReminder(buildReminder());
  const {user} = await renderScreen(ContractRemindersScreen);
  const button = await screen.findByText('Turn off');
  routes['GET /contract-reminders'] = {noticeDays: 40, reminders: []};

  await user.press(button);

  expect(await screen.findByText('No reminders yet')).toBeVisible();
});
