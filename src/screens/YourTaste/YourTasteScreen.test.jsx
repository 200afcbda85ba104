import {act, screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {
  buildPick,
  buildTasteProfile,
} from '../../../test/support/fixtures/taste';
import {renderApp} from '../../../test/support/renderApp';
import {baseApi} from '../../api/baseApi';

async function renderYourTaste(routes) {
  const api = mockApi({'GET /taste-profile': buildTasteProfile(), ...routes});
  const {store, user} = await renderApp({path: 'taste'});
  await screen.findByText('Your styles');
  return {api, store, user};
}

it('saves the edited styles, terms and budget', async () => {
  const {api, user} = await renderYourTaste({'PUT /taste-profile': {}});

  await user.press(screen.getByRole('checkbox', {name: 'Rustic'}));
  await user.press(screen.getByRole('checkbox', {name: 'Pink'}));
  await user.press(screen.getByRole('radio', {name: 'Under £25'}));
  await user.press(screen.getByRole('button', {name: 'Save your taste'}));

  await screen.findByText('Your taste is saved.');
  expect(api.listRequests('PUT /taste-profile')[0].body).toEqual({
    styles: ['scandi', 'rustic'],
    likes: ['oak'],
    dislikes: ['pink'],
    budgetMinPence: 0,
    budgetMaxPence: 2500,
  });
});

it('saves a term that is typed but not yet added', async () => {
  const {api, user} = await renderYourTaste({'PUT /taste-profile': {}});

  await user.type(
    screen.getByLabelText('Add something to avoid'),
    'Oak veneer',
    {skipBlur: true},
  );
  await user.press(screen.getByRole('button', {name: 'Save your taste'}));

  await screen.findByText('Your taste is saved.');
  expect(api.listRequests('PUT /taste-profile')[0].body).toMatchObject({
    likes: ['oak'],
    dislikes: ['oak veneer'],
  });
});

it('shows styles that change meanwhile and keeps other edits', async () => {
  const {api, store, user} = await renderYourTaste();
  await user.press(screen.getByRole('checkbox', {name: 'Pink'}));
  await user.press(screen.getByRole('checkbox', {name: 'Oak'}));
  api.routes['GET /taste-profile'] = buildTasteProfile({styles: ['rustic']});

  await act(async () => store.dispatch(baseApi.util.invalidateTags(['Taste'])));

  expect(
    await screen.findByRole('checkbox', {name: 'Rustic, 1st'}),
  ).toBeChecked();
  expect(screen.getByRole('checkbox', {name: 'Pink'})).toBeChecked();
  expect(screen.getByRole('checkbox', {name: 'Oak'})).not.toBeChecked();
});

it('refuses a fourth style', async () => {
  const {user} = await renderYourTaste({
    'GET /taste-profile': buildTasteProfile({
      styles: ['scandi', 'minimal', 'classic'],
    }),
  });

  await user.press(screen.getByRole('checkbox', {name: 'Rustic'}));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to three/);
  expect(screen.getByRole('checkbox', {name: 'Rustic'})).not.toBeChecked();
});

it('keeps the edits when saving fails', async () => {
  const {user} = await renderYourTaste({
    'PUT /taste-profile': respondWithError(500, 'internal_error'),
  });

  await user.press(screen.getByRole('checkbox', {name: 'Pink'}));
  await user.press(screen.getByRole('button', {name: 'Save your taste'}));

  expect(await screen.findByRole('alert')).toHaveTextContent(/went wrong/);
  expect(screen.getByRole('checkbox', {name: 'Pink'})).toBeChecked();
});

it('unhides a hidden product', async () => {
  const {api, user} = await renderYourTaste({
    'GET /disliked-products': {
      items: [{...buildPick(1).product, reason: 'color'}],
      nextCursor: null,
    },
    'DELETE /products/product-1/feedback': null,
  });
  await user.press(screen.getByRole('button', {name: /Hidden products/}));
  await screen.findByText('Wrong colour');
  api.routes['GET /disliked-products'] = {items: [], nextCursor: null};

  await user.press(screen.getByRole('button', {name: 'Unhide Vase 1'}));

  expect(await screen.findByText('Nothing hidden')).toBeVisible();
});
