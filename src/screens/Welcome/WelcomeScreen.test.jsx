import {screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {renderScreen} from '../../../test/support/renderScreen';
import {WelcomeScreen} from './WelcomeScreen';

function renderWelcome() {
  return renderScreen(WelcomeScreen, {
    session: null,
    otherRoutes: ['CheckEmail', 'PhoneCode'],
  });
}

async function submitEmail(user, email) {
  await user.paste(screen.getByLabelText('Email address'), email);
  await user.press(
    screen.getByRole('button', {name: 'Email me a sign-in link'}),
  );
}

it('requests a link for the typed email', async () => {
  const api = mockApi({'POST /auth/email': null});
  const {user} = await renderWelcome();

  await submitEmail(user, ' sam@example.com ');

  expect(await screen.findByText('Opened CheckEmail')).toBeVisible();
  expect(api.listRequests('POST /auth/email')).toMatchObject([
    {body: {email: 'sam@example.com'}},
  ]);
});

it('explains a malformed email under the field', async () => {
  const {user} = await renderWelcome();

  await submitEmail(user, 'sam@');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter an email address/,
  );
});

it('keeps the typed email when the request is refused', async () => {
  mockApi({'POST /auth/email': respondWithError(429, 'rate_limited')});
  const {user} = await renderWelcome();

  await submitEmail(user, 'sam@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /wait a few minutes/,
  );
  expect(screen.getByDisplayValue('sam@example.com')).toBeVisible();
});

it('requests a code for a mobile number', async () => {
  mockApi({'POST /auth/phone': null});
  const {user} = await renderWelcome();

  await user.press(
    await screen.findByRole('button', {name: 'Use my phone number instead'}),
  );
  await user.paste(screen.getByLabelText('Mobile number'), '+44 7700 900123');
  await user.press(screen.getByRole('button', {name: 'Text me a code'}));

  expect(await screen.findByText('Opened PhoneCode')).toBeVisible();
});
