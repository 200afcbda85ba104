import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {buildAddress} from '../../../test/support/fixtures/account';
import {renderApp} from '../../../test/support/renderApp';

async function editCity(city) {
  const {user} = await renderApp({path: 'addresses'});
  await user.press(
    await screen.findByRole('button', {name: /1 Example Street/}),
  );
  await user.paste(screen.getByLabelText('Town or city'), city);
  return user;
}

it('shows the saved change in the address list', async () => {
  const api = mockApi({
    'GET /addresses': [buildAddress()],
    'PUT /addresses/address-1': {},
  });
  const user = await editCity('Bath');
  api.routes['GET /addresses'] = [buildAddress({city: 'Bath'})];

  await user.press(screen.getByRole('button', {name: 'Save address'}));

  expect(
    await screen.findByText('1 Example Street, Bath BS1 4DJ'),
  ).toBeVisible();
});

it('asks before discarding typed changes', async () => {
  mockApi({'GET /addresses': [buildAddress()]});
  const user = await editCity('Bath');

  await user.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
