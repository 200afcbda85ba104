import {act, fireEvent, screen} from '@testing-library/react-native';

import {mockApi, respondWithError} from '../../../test/support/fakeApi';
import {
  buildExchange,
  buildRecommendation,
  buildUserMessage,
  CONVERSATION_ID,
  MESSAGES_PATH,
} from '../../../test/support/fixtures/chat';
import {renderScreen} from '../../../test/support/renderScreen';
import {api as appApi} from '../../api';
import {ProductImage} from '../../components/ProductImage';
import {networkChanged} from '../../store/connectivitySlice';
import {createUuid} from '../../utils/createUuid';
import {ChatScreen} from './ChatScreen';

jest.mock('../../components/ProductImage', () => ({
  ProductImage: jest.fn(() => null),
}));
jest.mock('../../utils/createUuid', () => ({
  createUuid: jest.fn(jest.requireActual('../../utils/createUuid').createUuid),
}));

async function renderChat({
  items = [],
  params = {conversationId: CONVERSATION_ID},
} = {}) {
  let storedItems = items;
  const api = mockApi({
    [`GET ${MESSAGES_PATH}`]: () => ({items: storedItems, nextCursor: null}),
    [`POST ${MESSAGES_PATH}`]: ({body}) => {
      storedItems = [
        ...buildExchange(body),
        ...storedItems.filter(({id}) => id !== body.id),
      ];
      return buildExchange(body);
    },
  });
  const listSentBodies = () =>
    api.listRequests(`POST ${MESSAGES_PATH}`).map(({body}) => body);
  return {
    api,
    listSentBodies,
    ...(await renderScreen(ChatScreen, {params, otherRoutes: ['Tabs']})),
  };
}

async function sendMessage(user, text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await user.press(screen.getByRole('button', {name: 'Send'}));
}

it('sends the message param once, in a new conversation', async () => {
  createUuid.mockReturnValueOnce(CONVERSATION_ID);

  const {listSentBodies} = await renderChat({params: {message: 'A teapot'}});

  expect(await screen.findByText('Answer to A teapot')).toBeOnTheScreen();
  expect(listSentBodies()).toHaveLength(1);
});

it('sends the budget with the next message', async () => {
  const {listSentBodies, user} = await renderChat();

  await user.press(screen.getByRole('button', {name: 'Budget'}));
  await user.type(screen.getByLabelText('The most you’d spend'), '42.50');
  await user.press(screen.getByRole('button', {name: 'Set budget'}));
  await sendMessage(user, 'A vase');

  await screen.findByText('Answer to A vase');
  expect(listSentBodies()).toMatchObject([
    {text: 'A vase', budgetMaxPence: 4250},
  ]);
});

it('sends recipient notes from the gift sheet', async () => {
  const {listSentBodies, user} = await renderChat();

  await user.press(screen.getByRole('checkbox', {name: 'Gift'}));
  fireEvent.changeText(
    screen.getByLabelText('A little about them'),
    'Loves tea',
  );
  await user.press(screen.getByRole('button', {name: 'Find a gift'}));

  await screen.findByText(/^Answer to/);
  expect(listSentBodies()).toMatchObject([
    {isGift: true, recipientNotes: 'Loves tea'},
  ]);
});

it('removes a constraint when its chip is pressed', async () => {
  const constraints = [{key: 'budget', label: 'Under £80'}];
  const {listSentBodies, user} = await renderChat({
    items: buildExchange({}, {constraints}),
  });

  await user.press(
    await screen.findByRole('button', {name: 'Remove Under £80'}),
  );

  await screen.findByText(/^Answer to Drop/);
  expect(listSentBodies()).toMatchObject([{removedConstraint: 'budget'}]);
});

it('opens the tab that an answer points to', async () => {
  const {openedRoutes, user} = await renderChat({
    items: buildExchange({}, {destination: 'savings'}),
  });

  await user.press(await screen.findByRole('button', {name: 'Open Savings'}));

  expect(openedRoutes).toMatchObject([
    {name: 'Tabs', params: {screen: 'Savings'}},
  ]);
});

it('retries a message that timed out under the same id', async () => {
  const {listSentBodies, user} = await renderChat({
    items: [buildUserMessage({state: 'failed'})],
  });

  await user.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByText('Answer to A lamp')).toBeOnTheScreen();
  expect(listSentBodies()).toMatchObject([{id: 'message-1'}]);
});

it('keeps a message that the server refused, with Retry', async () => {
  const {api, user} = await renderChat();
  api.routes[`POST ${MESSAGES_PATH}`] = respondWithError(500, 'internal_error');

  await sendMessage(user, 'A vase');

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.getByText('A vase')).toBeOnTheScreen();
});

it('marks a message as not sent when offline', async () => {
  const {listSentBodies, store, user} = await renderChat({params: {}});
  await act(() => store.dispatch(networkChanged(false)));

  await sendMessage(user, 'A vase');

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(listSentBodies()).toEqual([]);
});

it('keeps an overlong draft and names the limit', async () => {
  const {user} = await renderChat({params: {}});

  await sendMessage(user, 'a'.repeat(2001));

  expect(screen.getByRole('alert')).toHaveTextContent(/2,000 characters/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2001));
});

it('re-renders no card while the user types', async () => {
  const recommendations = [buildRecommendation()];
  const {user} = await renderChat({
    items: buildExchange({}, {recommendations}),
  });
  await screen.findByText('Lowest price here');
  const renderCount = ProductImage.mock.calls.length;

  await user.type(screen.getByLabelText('Message'), 'blue');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('blue');
  expect(renderCount).toBeGreaterThan(0);
  expect(ProductImage).toHaveBeenCalledTimes(renderCount);
});

it('replaces a card once its product is hidden', async () => {
  const recommendation = buildRecommendation();
  const {api, store} = await renderChat({
    items: buildExchange({}, {recommendations: [recommendation]}),
  });
  await screen.findByText(recommendation.product.title);
  const recommendations = [{...recommendation, isHidden: true}];
  api.routes[`GET ${MESSAGES_PATH}`] = {
    items: buildExchange({}, {recommendations}),
    nextCursor: null,
  };
  api.routes['PUT /products/product-1/dislike'] = null;

  await act(() =>
    store.dispatch(
      appApi.endpoints.dislikeProduct.initiate({
        productId: 'product-1',
        dislikeInput: {reason: null},
      }),
    ),
  );

  expect(await screen.findByText('You hid this one')).toBeOnTheScreen();
  expect(screen.queryByText(recommendation.product.title)).toBeNull();
});
