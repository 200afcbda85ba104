import {screen, waitFor} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {buildSession} from '../../../test/support/fixtures/account';
import {renderScreen} from '../../../test/support/renderScreen';
import {selectSessionToken} from '../../store/sessionSlice';
import {PhoneCodeScreen} from './PhoneCodeScreen';

async function enterCode(code) {
  const result = await renderScreen(PhoneCodeScreen, {
    params: {phone: '07700 900123'},
    session: null,
  });
  await result.user.paste(screen.getByLabelText('Six-digit code'), code);
  return result;
}

it('signs in when the sixth digit is entered', async () => {
  mockApi({'POST /auth/verify': buildSession({sessionToken: 'new-token'})});

  const {store} = await enterCode('123456');

  await waitFor(() =>
    expect(selectSessionToken(store.getState())).toBe('new-token'),
  );
});

it.each([
  ['code_incorrect', /isn’t right/],
  ['code_expired', /Ask for a new one/],
  ['code_locked', /Wait 10 minutes/],
])('says what to do after %s', async (code, expectedMessage) => {
  mockApi({'POST /auth/verify': respondWithError(400, code)});

  await enterCode('123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});
