import {createTestStore} from '../../test/support/createTestStore';
import {
  failToConnect,
  mockApi,
  respondWithError,
} from '../../test/support/fakeApi';
import {
  buildExchange,
  CONVERSATION_ID,
  MESSAGES_PATH,
} from '../../test/support/fixtures/chat';
import {flushMessageQueue} from './flushMessageQueue';
import {messageQueued, selectUnsentMessages} from './messageQueueSlice';
import {sessionStarted, signedOut} from './sessionSlice';

const SEND_ROUTE = `POST ${MESSAGES_PATH}`;

async function queueTwoMessages() {
  const {storage, store} = await createTestStore();
  store.dispatch(sessionStarted({sessionToken: 'token-1', userId: 'user-1'}));
  for (const id of ['first', 'second']) {
    const input = {id, text: id};
    store.dispatch(
      messageQueued({
        conversationId: CONVERSATION_ID,
        isConversationNew: true,
        input,
      }),
    );
  }
  return {storage, store};
}

function listStates(store) {
  return selectUnsentMessages(store.getState()).map(message => message.state);
}

it('sends messages once and in order after a restart', async () => {
  const api = mockApi({[SEND_ROUTE]: ({body}) => buildExchange(body)});
  const {storage} = await queueTwoMessages();
  const {store} = await createTestStore({storage});

  await store.dispatch(flushMessageQueue());
  await store.dispatch(flushMessageQueue());

  expect(api.listRequests(SEND_ROUTE).map(({body}) => body.id)).toEqual([
    'first',
    'second',
  ]);
});

it('keeps messages queued while the server is unreachable', async () => {
  mockApi({[SEND_ROUTE]: failToConnect});
  const {store} = await queueTwoMessages();

  await store.dispatch(flushMessageQueue());

  expect(listStates(store)).toEqual(['queued', 'queued']);
});

it('does not send a message ahead of one that failed', async () => {
  const api = mockApi({[SEND_ROUTE]: respondWithError(500, 'internal_error')});
  const {store} = await queueTwoMessages();

  await store.dispatch(flushMessageQueue());

  expect(api.listRequests(SEND_ROUTE)).toHaveLength(1);
  expect(listStates(store)).toEqual(['failed', 'failed']);
});

it('clears the queue on sign-out', async () => {
  const {store} = await queueTwoMessages();

  store.dispatch(signedOut());

  expect(listStates(store)).toEqual([]);
});

it.each([
  ['keeps the queue for the same user', 'user-1', ['queued', 'queued']],
  ['clears the queue for another user', 'user-2', []],
])('after a 401, %s', async (_description, userId, expected) => {
  mockApi({[SEND_ROUTE]: respondWithError(401, 'session_expired')});
  const {store} = await queueTwoMessages();
  await store.dispatch(flushMessageQueue());

  store.dispatch(sessionStarted({sessionToken: 'token-2', userId}));

  expect(listStates(store)).toEqual(expected);
});
