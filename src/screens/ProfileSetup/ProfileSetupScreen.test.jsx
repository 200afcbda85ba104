import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {buildAccount} from '../../../test/support/fixtures/account';
import {renderApp} from '../../../test/support/renderApp';

const NEW_ACCOUNT = buildAccount({
  name: '',
  defaultAddress: null,
  isProfileComplete: false,
});
const ROUTES = {
  'GET /me': NEW_ACCOUNT,
  'PATCH /me': NEW_ACCOUNT,
  'PUT /taste-profile': {},
};

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', {name}));
}

async function completeNameStep(user) {
  await user.paste(await screen.findByLabelText('Full name'), 'Jo Patel');
  await pressButton(user, 'Continue');
  await screen.findByText('Things you like');
}

it('saves the budget band, likes and dislikes', async () => {
  const api = mockApi(ROUTES);
  const {user} = await renderApp();
  await completeNameStep(user);

  await user.press(screen.getByRole('radio', {name: '£25 to £75'}));
  await user.press(screen.getByRole('checkbox', {name: 'Oak'}));
  await user.paste(
    screen.getByLabelText('Add something to avoid'),
    'Velvet, chrome',
  );
  await pressButton(user, 'Continue');
  await screen.findByLabelText('Postcode');

  expect(api.listRequests('PUT /taste-profile')[0].body).toEqual({
    budgetMinPence: 2500,
    budgetMaxPence: 7500,
    likes: ['oak'],
    dislikes: ['velvet', 'chrome'],
  });
});

it('explains an incomplete postcode', async () => {
  mockApi(ROUTES);
  const {user} = await renderApp();
  await completeNameStep(user);
  await pressButton(user, 'Continue');

  await user.paste(await screen.findByLabelText('Postcode'), 'BS1');
  await pressButton(user, 'Finish');

  expect(await screen.findByText(/Enter a full postcode/)).toBeVisible();
});

it('keeps a half-typed address after going back a step', async () => {
  mockApi(ROUTES);
  const {user} = await renderApp();
  await completeNameStep(user);
  await pressButton(user, 'Continue');
  await user.paste(
    await screen.findByLabelText('Address line 1'),
    '2 Mill Lane',
  );

  await pressButton(user, 'Back');
  await pressButton(user, 'Continue');

  expect(await screen.findByDisplayValue('2 Mill Lane')).toBeVisible();
});

it('sends a verification link for the email of a phone account', async () => {
  const api = mockApi({
    ...ROUTES,
    'GET /me': {...NEW_ACCOUNT, email: null, phone: '+447700900123'},
    'POST /auth/email-verification': null,
  });
  const {user} = await renderApp();

  await user.paste(
    await screen.findByLabelText('Email address'),
    'jo@example.com',
  );
  await completeNameStep(user);

  expect(api.listRequests('POST /auth/email-verification')).toMatchObject([
    {body: {email: 'jo@example.com'}},
  ]);
});
