import {screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {renderScreen} from '../../../test/support/renderScreen';
import {ChooseBankScreen} from './ChooseBankScreen';

async function renderWithSelection(routes) {
  mockApi({
    'GET /bank-connections': [],
    'GET /institutions': [
      {id: 'thornbury', name: 'Thornbury Bank'},
      {id: 'avon', name: 'Avon Co-operative'},
    ],
    ...routes,
  });
  const rendered = await renderScreen(ChooseBankScreen, {
    otherRoutes: ['BankConnections', 'ImportStatement'],
  });
  await rendered.user.press(
    await screen.findByRole('radio', {name: 'Thornbury Bank'}),
  );
  return rendered;
}

function getContinueButton() {
  return screen.getByRole('button', {name: 'Continue to your bank'});
}

it('opens the selected bank’s consent page in the browser', async () => {
  const {user, device} = await renderWithSelection({
    'POST /bank-authorizations': ({body}) => ({
      url: `https://${body.institutionId}.example`,
    }),
  });

  await user.press(getContinueButton());

  await screen.findByText('Opened BankConnections');
  expect(device.links.openedUrls).toEqual(['https://thornbury.example']);
});

it('keeps the selection when the bank is unreachable', async () => {
  const {user} = await renderWithSelection({
    'POST /bank-authorizations': respondWithError(503, 'bank_unavailable'),
  });

  await user.press(getContinueButton());

  expect(await screen.findByText(/can’t reach that bank/)).toBeVisible();
  expect(screen.getByRole('radio', {name: 'Thornbury Bank'})).toBeChecked();
});

it('ignores case and punctuation in a search', async () => {
  const {user} = await renderWithSelection();

  await user.paste(screen.getByLabelText('Search banks'), 'COOP');

  expect(screen.getByRole('radio')).toHaveTextContent(/Avon Co-operative/);
});

it('disables Continue when the search hides the selected bank', async () => {
  const {user} = await renderWithSelection();

  await user.paste(screen.getByLabelText('Search banks'), 'Avon');

  expect(getContinueButton()).toBeDisabled();
});

it('offers a statement import when no bank matches', async () => {
  const {user} = await renderWithSelection();

  await user.paste(screen.getByLabelText('Search banks'), 'Other');
  await user.press(screen.getByRole('button', {name: /can’t find that bank/}));

  expect(screen.getByText('Opened ImportStatement')).toBeVisible();
});
