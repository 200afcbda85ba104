// The fixture is the exact text that version 1 of the persisted state wrote. It never changes.
import {screen, waitFor} from '@testing-library/react-native';

import {createFakeDevice} from '../../dev/createFakeDevice';
import {createFakeStorage} from '../../test/support/createTestStore';
import {failToConnect, mockApi, neverRespond} from '../../test/support/fakeApi';
import storedState from '../../test/support/fixtures/persistedStateVersion1.json';
import {renderApp} from '../../test/support/renderApp';

function renderUpgradedApp(device) {
  const storage = createFakeStorage(JSON.stringify(storedState));
  return renderApp({device, session: null, storage});
}

it.each([
  ['basket', '£105.00'],
  ['chats', 'a bedside lamp under £80'],
  ['orders', 'Kiln stoneware vase'],
  ['orders/996e424c-5c77-4d3b-bd9d-222c08b0728e', /HH-20602/],
  ['savings', 'Brightline'],
  ['settings', '1 Example Street, Bristol BS1 4DJ'],
  ['tasks/37d5eaff-2468-430b-b566-94050ae0c5ba', 'BL-2048-7731'],
])('opens %s offline with "%s"', async (path, expectedText) => {
  global.fetch = failToConnect;
  const device = createFakeDevice({initialUrl: `tuppence://app/${path}`});
  device.network.simulateConnection(false);

  await renderUpgradedApp(device);

  expect((await screen.findAllByText(expectedText))[0]).toBeVisible();
});

it('sends the queued message with the stored session', async () => {
  const route =
    'POST /conversations/7c0e5a52-3d1b-4f6e-8a90-2b4c6d8e0f13/messages';
  const api = mockApi({[route]: neverRespond});

  await renderUpgradedApp(createFakeDevice());

  await waitFor(() =>
    expect(api.listRequests(route)).toMatchObject([
      {
        body: {text: 'a bedside lamp under £80'},
        headers: {
          authorization: `Bearer ${JSON.parse(storedState.session).token}`,
        },
      },
    ]),
  );
});
