import {screen} from '@testing-library/react-native';
import {useState} from 'react';

import {mockApi, respondWithError} from '../../test/support/fakeApi';
import {buildProvider} from '../../test/support/fixtures/providers';
import {renderScreen} from '../../test/support/renderScreen';
import {ProviderField} from './ProviderField';

function Form({route: {params}}) {
  const [provider, setProvider] = useState(params.provider);
  return (
    <ProviderField
      taskType="dispute"
      initialSearch={params.initialSearch}
      provider={provider}
      onChange={setProvider}
    />
  );
}

async function openAddSheet() {
  const {user} = await renderScreen(Form, {params: {initialSearch: 'Acme'}});
  await user.press(await screen.findByText('Add “Acme”'));
  await user.press(screen.getByRole('radio', {name: 'Gym'}));
  return user;
}

it('selects a search result', async () => {
  const {listRequests} = mockApi({'GET /providers': [buildProvider()]});
  const {user} = await renderScreen(Form, {params: {}});

  await user.paste(screen.getByLabelText('Provider'), 'bright ');
  await user.press(await screen.findByText('Brightline'));

  expect(await screen.findByText('Change')).toBeVisible();
  expect(listRequests('GET /providers')[0].query).toEqual({search: 'bright'});
});

it('offers Retry, and no addition, when the search fails', async () => {
  mockApi({'GET /providers': respondWithError(500, 'internal_error')});

  await renderScreen(Form, {params: {initialSearch: 'Acme'}});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
  expect(screen.queryByText('Add “Acme”')).toBeNull();
});

it('adds a missing company that the user confirms is in the UK', async () => {
  const {listRequests} = mockApi({
    'GET /providers': [],
    'POST /providers': buildProvider({sector: 'gym', isPendingReview: true}),
  });
  const user = await openAddSheet();

  await user.press(screen.getByRole('checkbox'));
  await user.press(screen.getByRole('button', {name: 'Add company'}));

  expect(await screen.findByText('Gym · Added by you')).toBeVisible();
  expect(listRequests('POST /providers')[0].body).toEqual({
    name: 'Acme',
    sector: 'gym',
    isUk: true,
  });
});

it('refuses to add a company without the UK confirmation', async () => {
  const {listRequests} = mockApi({'GET /providers': []});
  const user = await openAddSheet();

  await user.press(screen.getByRole('button', {name: 'Add company'}));

  expect(await screen.findByText(/only take on UK companies/)).toBeVisible();
  expect(listRequests('POST /providers')).toEqual([]);
});

it('opens the link in the advice on the selected provider', async () => {
  const url = 'https://ombudsman.example';
  mockApi({
    'GET /providers/provider-1/advice': {
      isAvailable: false,
      advice: [
        {
          kind: 'regulated_claim',
          title: 'It’s free',
          message: 'Complain first.',
          url,
        },
      ],
    },
  });
  const {user, device} = await renderScreen(Form, {
    params: {provider: buildProvider()},
  });

  await user.press(await screen.findByText('It’s free'));

  expect(device.links.openedUrls).toEqual([url]);
});
