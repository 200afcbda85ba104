import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {buildRisingAlert} from '../../../test/support/fixtures/alerts';
import {renderScreen} from '../../../test/support/renderScreen';
import {SubscriptionsScreen} from './SubscriptionsScreen';

function renderSubscription(subscription) {
  mockApi({
    'GET /subscriptions': {
      monthlyTotalPence: 2800,
      yearlyTotalPence: 33600,
      subscriptions: [subscription],
    },
  });
  return renderScreen(SubscriptionsScreen, {otherRoutes: ['TaskForm']});
}

it('shows the yearly total and the next expected date', async () => {
  await renderSubscription(buildRisingAlert());

  expect(await screen.findByText('That’s £336.00 a year')).toBeVisible();
  expect(screen.getByText('Expected 7 Feb 2025')).toBeVisible();
});

it('shows the last payment when there is no prediction', async () => {
  await renderSubscription(buildRisingAlert({nextExpectedDate: null}));

  expect(await screen.findByText('Last paid 7 Jan 2025')).toBeVisible();
});

it('starts a prefilled cancellation', async () => {
  const {user, openedRoutes} = await renderSubscription(buildRisingAlert());
  await user.press(await screen.findByText('Kestrel Mobile'));

  await user.press(screen.getByText('Cancel it for me'));

  expect(openedRoutes[0].params).toMatchObject({
    type: 'cancellation',
    prefill: {costPence: 2800},
  });
});
