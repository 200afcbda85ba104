import {act, screen} from '@testing-library/react-native';

import {STORAGE_KEY} from '../../../test/support/createTestStore';
import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {renderApp} from '../../../test/support/renderApp';

async function renderDeletion(deleteHandler = null) {
  const api = mockApi({
    'GET /me/deletion-preview': {
      activeTaskCount: 2,
      bankConnectionCount: 0,
      feeDuePence: 275,
      refundDuePence: 0,
    },
    'DELETE /me': deleteHandler,
  });
  const app = await renderApp({path: 'settings/delete-account'});
  const deleteButton = await screen.findByRole('button', {
    name: 'Delete my account',
  });
  return {api, deleteButton, ...app};
}

it('lists only the effects that apply to the account', async () => {
  await renderDeletion();

  expect(screen.getByText('We cancel 2 tasks')).toBeVisible();
  expect(screen.getByText('£2.75 in fees is still due')).toBeVisible();
  expect(screen.queryByText(/We disconnect/)).toBeNull();
});

it('sends no request without confirmation', async () => {
  const {api, deleteButton, user} = await renderDeletion();

  await user.press(deleteButton);
  await user.press(screen.getByRole('button', {name: 'Keep my account'}));

  expect(api.listRequests('DELETE /me')).toEqual([]);
});

it('clears the phone’s storage after deletion', async () => {
  const {deleteButton, persistor, storage, user} = await renderDeletion();

  await user.press(deleteButton);
  await user.press(screen.getByRole('button', {name: 'Yes, delete it'}));
  await screen.findByText('Your account has been deleted.');
  await act(() => persistor.flush());

  expect(await storage.getItem(STORAGE_KEY)).not.toMatch(
    /Sam Taylor|session-token/,
  );
});

it('stays signed in when deletion fails', async () => {
  const {deleteButton, store, user} = await renderDeletion(
    respondWithError(500, 'internal_error'),
  );

  await user.press(deleteButton);
  await user.press(screen.getByRole('button', {name: 'Yes, delete it'}));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Something went wrong/,
  );
  expect(store.getState().session.token).toBe('session-token');
});

it('disables deletion when offline', async () => {
  const {deleteButton, device} = await renderDeletion();

  await act(async () => device.network.simulateConnection(false));

  expect(deleteButton).toBeDisabled();
});
