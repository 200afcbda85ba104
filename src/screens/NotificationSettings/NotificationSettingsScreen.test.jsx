import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  mockApi,
  neverRespond,
  respondWithError,
} from '../../../test/support/fakeApi';
import {buildAccount} from '../../../test/support/fixtures/account';
import {buildPreferences} from '../../../test/support/fixtures/notifications';
import {renderApp} from '../../../test/support/renderApp';

const SAVE_ROUTE = 'PUT /notification-preferences/email/price_drop';
const SWITCH_LABEL = 'Price drops by email';

async function renderPreferences(routes) {
  const api = mockApi({
    'GET /notification-preferences': buildPreferences(),
    ...routes,
  });
  const app = await renderApp({path: 'settings/notifications'});
  await screen.findByLabelText(SWITCH_LABEL);
  return {api, ...app};
}

function disableSwitch() {
  return act(async () => {
    fireEvent(screen.getByLabelText(SWITCH_LABEL), 'valueChange', false);
  });
}

it('shows a change while it is being saved', async () => {
  const {api} = await renderPreferences({[SAVE_ROUTE]: neverRespond});

  await disableSwitch();

  await waitFor(() =>
    expect(screen.getByLabelText(SWITCH_LABEL)).not.toBeChecked(),
  );
  expect(api.listRequests(SAVE_ROUTE)).toMatchObject([
    {body: {isEnabled: false}},
  ]);
});

it('rolls back a change that fails', async () => {
  await renderPreferences({
    [SAVE_ROUTE]: respondWithError(500, 'internal_error'),
  });

  await disableSwitch();

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText(SWITCH_LABEL)).toBeChecked();
});

it('hides the banner once permission is granted', async () => {
  const {user} = await renderPreferences();

  await user.press(await screen.findByText('Turn on notifications'));

  expect(screen.queryByText(/Turn on notifications|are blocked/)).toBeNull();
});

it('opens system settings once permission is denied', async () => {
  const {device, user} = await renderPreferences();
  device.notifications.grantsRequest = false;

  await user.press(await screen.findByText('Turn on notifications'));
  await user.press(await screen.findByText('Notifications are blocked'));

  expect(device.notifications.settingsOpenCount).toBe(1);
});

it('asks for confirmation of an unverified email address', async () => {
  await renderPreferences({'GET /me': buildAccount({email: null})});

  expect(screen.getByText('Confirm your email')).toBeVisible();
});
