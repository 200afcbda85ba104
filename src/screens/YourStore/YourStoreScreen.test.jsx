import {screen, waitFor} from '@testing-library/react-native';

import {
  mockApi,
  neverRespond,
  respondWithError,
} from '../../../test/support/fakeApi';
import {buildPick, buildStore} from '../../../test/support/fixtures/taste';
import {renderScreen} from '../../../test/support/renderScreen';
import * as money from '../../utils/money';
import {YourStoreScreen} from './YourStoreScreen';

async function renderStore(routes) {
  const api = mockApi({'GET /store': buildStore(), ...routes});
  const {user} = await renderScreen(YourStoreScreen);
  await screen.findByText('Vase 1');
  return {api, user};
}

function getThumb(name) {
  return screen.getByRole('checkbox', {name});
}

async function dislikeWithReason(user, reason) {
  await user.press(getThumb('Dislike Vase 1'));
  await user.press(screen.getByRole('button', {name: 'Say why'}));
  await user.press(screen.getByRole('radio', {name: reason}));
  await user.press(screen.getByRole('button', {name: 'Hide this product'}));
}

it('filters the picks by category', async () => {
  const picks = [buildPick(1), buildPick(2, {product: {category: 'Kitchen'}})];
  const {user} = await renderStore({'GET /store': buildStore({picks})});

  await user.press(screen.getByRole('radio', {name: 'Kitchen'}));

  expect(screen.getByText('Vase 2')).toBeVisible();
  expect(screen.queryByText('Vase 1')).toBeNull();
});

it('hides a pick that was disliked earlier', async () => {
  const picks = [buildPick(1), buildPick(2, {feedback: 'dislike'})];

  await renderStore({'GET /store': buildStore({picks})});

  expect(screen.queryByText('Vase 2')).toBeNull();
});

it('keeps a pick in its cell after a thumb down is saved', async () => {
  const {api, user} = await renderStore({
    'PUT /products/product-1/dislike': null,
  });
  api.routes['GET /store'] = buildStore({
    picks: [buildPick(1, {feedback: 'dislike'}), buildPick(3)],
  });

  await user.press(getThumb('Dislike Vase 1'));
  await screen.findByText('Vase 3');

  expect(getThumb('Dislike Vase 1')).toBeChecked();
});

it('shows a thumb before the server responds', async () => {
  const {user} = await renderStore({
    'PUT /products/product-1/like': neverRespond,
  });

  await user.press(getThumb('Like Vase 1'));

  expect(getThumb('Like Vase 1')).toBeChecked();
});

it('rolls a thumb back with a message when it fails to save', async () => {
  const {user} = await renderStore({
    'PUT /products/product-1/like': respondWithError(500, 'internal_error'),
  });

  await user.press(getThumb('Like Vase 1'));

  expect(await screen.findByText(/That didn’t save/)).toBeVisible();
  expect(getThumb('Like Vase 1')).not.toBeChecked();
});

it('clears the feedback when the selected thumb is pressed', async () => {
  const {api, user} = await renderStore({
    'GET /store': buildStore({picks: [buildPick(1, {feedback: 'like'})]}),
    'DELETE /products/product-1/feedback': null,
  });

  await user.press(getThumb('Like Vase 1'));

  await waitFor(() =>
    expect(
      api.listRequests('DELETE /products/product-1/feedback'),
    ).toHaveLength(1),
  );
});

it.each([
  ['Like Vase 1', 'like'],
  ['Dislike Vase 1', 'dislike'],
])(
  're-renders no other card for "%s" and its refetch',
  async (name, feedback) => {
    const otherPick = buildPick(2, {product: {totalPence: 2222}});
    const {api, user} = await renderStore({
      'GET /store': buildStore({picks: [buildPick(1), otherPick]}),
      [`PUT /products/product-1/${feedback}`]: null,
    });
    api.routes['GET /store'] = buildStore({
      picks: [buildPick(1, {feedback, product: {totalPence: 1111}}), otherPick],
    });
    // Every render of a card formats that card's price.
    const formatPence = jest.spyOn(money, 'formatPence').mockClear();

    await user.press(getThumb(name));
    await screen.findByText('£11.11');

    expect(formatPence).toHaveBeenCalledWith(1111);
    expect(formatPence).not.toHaveBeenCalledWith(2222);
  },
);

it('sends the reason for a dislike', async () => {
  const {api, user} = await renderStore({
    'PUT /products/product-1/dislike': null,
  });

  await dislikeWithReason(user, 'Too expensive');

  await screen.findByRole('button', {name: 'Undo'});
  expect(
    api.listRequests('PUT /products/product-1/dislike').at(-1).body,
  ).toEqual({reason: 'price'});
});

it('undoes a dislike from its toast', async () => {
  const {user} = await renderStore({
    'PUT /products/product-1/dislike': null,
    'DELETE /products/product-1/feedback': null,
  });
  await dislikeWithReason(user, 'Wrong colour');

  await user.press(await screen.findByRole('button', {name: 'Undo'}));

  expect(await screen.findByText(/^Undone/)).toBeVisible();
});
