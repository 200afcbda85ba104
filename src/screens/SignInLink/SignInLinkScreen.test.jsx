import {screen, waitFor} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {buildSession} from '../../../test/support/fixtures/account';
import {renderScreen} from '../../../test/support/renderScreen';
import {selectSessionToken} from '../../store/sessionSlice';
import {SignInLinkScreen} from './SignInLinkScreen';

const params = {token: 'link-token'};

it('starts a session from the link when signed out', async () => {
  mockApi({'POST /auth/verify': buildSession({sessionToken: 'new-token'})});

  const {store} = await renderScreen(SignInLinkScreen, {params, session: null});

  await waitFor(() =>
    expect(selectSessionToken(store.getState())).toBe('new-token'),
  );
});

it('asks before replacing a session', async () => {
  const api = mockApi();

  await renderScreen(SignInLinkScreen, {params});

  expect(screen.getByText('You’re already signed in')).toBeVisible();
  expect(api.listRequests('POST /auth/verify')).toEqual([]);
});

it('revokes the session that the link replaces', async () => {
  const api = mockApi({
    'POST /auth/verify': buildSession({sessionToken: 'new-token'}),
  });
  const {user} = await renderScreen(SignInLinkScreen, {
    params,
    session: buildSession({sessionToken: 'old-token'}),
  });

  await user.press(
    screen.getByRole('button', {name: 'Sign out and use this link'}),
  );

  await waitFor(() =>
    expect(api.listRequests('POST /auth/sign-out')).toMatchObject([
      {headers: {authorization: 'Bearer old-token'}},
    ]),
  );
});

it.each([
  ['link_expired', 'This link has expired'],
  ['link_used', 'This link has been used'],
  ['link_invalid', 'This link doesn’t work'],
])('offers a new link after %s', async (code, expectedTitle) => {
  mockApi({'POST /auth/verify': respondWithError(400, code)});

  await renderScreen(SignInLinkScreen, {params, session: null});

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Get a new link'})).toBeVisible();
});
