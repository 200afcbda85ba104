import {screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {
  buildStore,
  buildTasteProfile,
} from '../../../test/support/fixtures/taste';
import {renderApp} from '../../../test/support/renderApp';

const RESULT = {
  styles: ['scandi', 'industrial'].map(style => ({
    style,
    chosenCount: 1,
    shownCount: 1,
    imageUrls: [],
  })),
};

function buildPair(...titles) {
  return titles.map(title => ({id: title, title, imageUrl: `${title}.webp`}));
}

function listNextPairs({body: {answers, productIds}}) {
  return [...productIds, null].map(chosenProductId => ({
    chosenProductId,
    pair:
      answers.length === 0
        ? buildPair(`Mug after ${chosenProductId ?? 'skip'}`, 'Tin mug')
        : null,
  }));
}

async function renderTest(routes) {
  const api = mockApi({
    'POST /taste-test/start': {
      pairCount: 2,
      pair: buildPair('Oak lamp', 'Steel lamp'),
    },
    'POST /taste-test/next-pairs': listNextPairs,
    'POST /taste-test/complete': RESULT,
    ...routes,
  });
  const {user} = await renderApp({path: 'taste-test'});

  async function pressButtons(...names) {
    for (const name of names) {
      await user.press(
        await screen.findByRole('button', {name, disabled: false}),
      );
    }
  }
  return {api, pressButtons};
}

it('prefetches the pictures of every pair that can come next', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch');

  await renderTest();

  await waitFor(() =>
    expect(prefetch.mock.calls.flat()).toEqual(
      expect.arrayContaining([
        'Mug after Oak lamp.webp',
        'Mug after Steel lamp.webp',
        'Mug after skip.webp',
      ]),
    ),
  );
});

it('submits choices and skips, without an undone answer', async () => {
  const {api, pressButtons} = await renderTest();

  await pressButtons(
    'Oak lamp',
    'Undo last answer',
    'Steel lamp',
    'Skip this pair',
  );

  expect(
    await screen.findByText('Scandi with an industrial streak'),
  ).toBeVisible();
  expect(api.listRequests('POST /taste-test/complete')[0].body.answers).toEqual(
    [
      {productIds: ['Oak lamp', 'Steel lamp'], chosenProductId: 'Steel lamp'},
      {productIds: ['Mug after Steel lamp', 'Tin mug'], chosenProductId: null},
    ],
  );
});

it('opens Your store from the result', async () => {
  const {pressButtons} = await renderTest({'GET /store': buildStore()});

  await pressButtons('Oak lamp', 'Tin mug', 'See your store');

  expect(
    await screen.findByRole('checkbox', {name: 'Like Vase 1'}),
  ).toBeVisible();
});

it.each([
  ['POST /taste-test/next-pairs', listNextPairs, ['Oak lamp'], '2 of 2'],
  [
    'POST /taste-test/complete',
    RESULT,
    ['Oak lamp', 'Tin mug'],
    'Your style is',
  ],
])(
  'keeps the answer for Retry when %s fails',
  async (route, response, titles, expectedText) => {
    const {api, pressButtons} = await renderTest({
      [route]: respondWithError(500, 'internal_error'),
    });
    await pressButtons(...titles);
    await screen.findByRole('button', {name: /Retry/});
    api.routes[route] = response;

    await pressButtons(/Retry/);

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

it('asks before discarding answers', async () => {
  const {pressButtons} = await renderTest();
  await pressButtons('Oak lamp');
  await screen.findByText('2 of 2');

  await pressButtons('Close');

  expect(await screen.findByText('Leave the taste test?')).toBeVisible();
});

it('offers to choose styles by hand when there is nothing to compare', async () => {
  const {pressButtons} = await renderTest({
    'POST /taste-test/start': {pairCount: 0, pair: null},
    'GET /taste-profile': buildTasteProfile(),
  });

  await pressButtons('Choose your styles');

  expect(await screen.findByRole('checkbox', {name: 'Rustic'})).toBeVisible();
});
