import {screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {buildPick, buildStore} from '../../../test/support/fixtures/taste';
import {renderScreen} from '../../../test/support/renderScreen';
import {HomeScreen} from './HomeScreen';

const RECENT_SEARCH_ROUTES = {
  'GET /conversations': {
    items: [{id: 'conversation-1', title: 'Bedside lamp'}],
    nextCursor: null,
  },
};

async function renderHome(routes) {
  const api = mockApi({
    'GET /store': buildStore(),
    'GET /categories': [{name: 'Kitchen', imageUrl: null}],
    'GET /conversations': {items: [], nextCursor: null},
    ...routes,
  });
  const otherRoutes = ['Chat', 'Category', 'TasteTest'];
  return {api, ...(await renderScreen(HomeScreen, {otherRoutes}))};
}

it('opens Chat with the typed message', async () => {
  const {user, openedRoutes} = await renderHome();

  await user.paste(
    screen.getByLabelText('What are you looking for?'),
    ' oak lamp ',
  );
  await user.press(screen.getByRole('button', {name: 'Ask Tuppence'}));

  expect(openedRoutes).toEqual([{name: 'Chat', params: {message: 'oak lamp'}}]);
});

it('refuses a message over the length limit', async () => {
  const {user, openedRoutes} = await renderHome();

  await user.paste(
    screen.getByLabelText('What are you looking for?'),
    'a'.repeat(2001),
  );
  await user.press(screen.getByRole('button', {name: 'Ask Tuppence'}));

  expect(screen.getByRole('alert')).toHaveTextContent(/2,000 characters/);
  expect(openedRoutes).toEqual([]);
});

it('shows the prompt before the first search', async () => {
  await renderHome();

  expect(await screen.findByText('Ask in your own words')).toBeVisible();
});

it('replaces the prompt with recent searches after the first search', async () => {
  await renderHome(RECENT_SEARCH_ROUTES);

  expect(await screen.findByText('Bedside lamp')).toBeVisible();
  expect(screen.queryByText('Ask in your own words')).toBeNull();
});

it.each([
  ['Find a gift', {name: 'Chat', params: {isGift: true}}],
  [
    'Recent search: Bedside lamp',
    {name: 'Chat', params: {conversationId: 'conversation-1'}},
  ],
  ['Browse Kitchen', {name: 'Category', params: {category: 'Kitchen'}}],
])('opens the screen for "%s"', async (name, expectedRoute) => {
  const {user, openedRoutes} = await renderHome(RECENT_SEARCH_ROUTES);

  await user.press(await screen.findByRole('button', {name}));

  expect(openedRoutes).toEqual([expectedRoute]);
});

it('invites a new account to the taste test', async () => {
  const {user} = await renderHome({
    'GET /store': buildStore({needsTasteTest: true, picks: []}),
  });

  await user.press(
    await screen.findByRole('button', {name: 'Find your style'}),
  );

  expect(screen.getByText('Opened TasteTest')).toBeVisible();
});

it('leaves disliked picks out of the carousel', async () => {
  const picks = [buildPick(1, {feedback: 'dislike'}), buildPick(2)];
  await renderHome({'GET /store': buildStore({picks})});

  expect(await screen.findByText('Vase 2')).toBeVisible();
  expect(screen.queryByText('Vase 1')).toBeNull();
});

it('retries a section that failed to load', async () => {
  const {api, user} = await renderHome({
    'GET /store': respondWithError(500, 'internal_error'),
  });
  const banner = await screen.findByText('Your picks didn’t load');
  api.routes['GET /store'] = buildStore();

  await user.press(banner);

  expect(await screen.findByText('Vase 1')).toBeVisible();
});
