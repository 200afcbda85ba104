import {screen} from '@testing-library/react-native';

import {FAKE_API_URL, mockApi} from '../../../test/support/fakeApi';
import {renderScreen} from '../../../test/support/renderScreen';
import {SettingsScreen} from './SettingsScreen';

async function requestExport(user) {
  await user.press(await screen.findByText('Export my data'));
  await user.press(screen.getByRole('button', {name: 'Get my file'}));
}

it.each([
  [{bankConnections: true}, 'Bank connections', 'Payment method'],
  [{feePayments: true}, 'Payment method', 'Bank connections'],
])(
  'with the capabilities %j, shows %s and hides %s',
  async (capabilities, shownTitle, hiddenTitle) => {
    mockApi({'GET /capabilities': capabilities});

    await renderScreen(SettingsScreen);

    expect(await screen.findByText(shownTitle)).toBeVisible();
    expect(screen.queryByText(hiddenTitle)).toBeNull();
  },
);

it('downloads the export with the session token', async () => {
  const {device, user} = await renderScreen(SettingsScreen);

  await requestExport(user);

  expect(device.fileSharing.downloads).toMatchObject([
    {
      url: `${FAKE_API_URL}/me/export`,
      headers: {Authorization: 'Bearer session-token'},
    },
  ]);
});

it.each([
  [500, /couldn’t get your file/],
  [429, /wait a few minutes/],
])(
  'explains an export that fails with status %i',
  async (status, expectedMessage) => {
    const {device, user} = await renderScreen(SettingsScreen);
    device.fileSharing.responseStatus = status;

    await requestExport(user);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  },
);

it('ends the session when the export answers 401', async () => {
  const {device, store, user} = await renderScreen(SettingsScreen);
  device.fileSharing.responseStatus = 401;

  await requestExport(user);

  expect(store.getState().session.hasExpired).toBe(true);
});
