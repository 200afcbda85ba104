import {api, getErrorCode} from '../api';
import {selectIsOffline} from './connectivitySlice';
import {
  deliveryFailed,
  messageDelivered,
  selectNextMessage,
} from './messageQueueSlice';
import {selectSessionToken} from './sessionSlice';

const MESSAGES_ENDPOINT = 'listMessagesPages';

/** Returns the next queued message, unless the app is offline or signed out. */
export function selectSendableMessage(state) {
  const canSend = selectSessionToken(state) && !selectIsOffline(state);
  return canSend ? selectNextMessage(state) : undefined;
}

/** Shows the answer at once, without waiting for the conversation to be refetched. */
function cacheMessages({conversationId, isConversationNew}, newItems) {
  const arg = {conversationId};
  if (isConversationNew) {
    const value = {
      pages: [{items: newItems, nextCursor: null}],
      pageParams: [null],
    };
    return api.util.upsertQueryEntries([
      {endpointName: MESSAGES_ENDPOINT, arg, value},
    ]);
  }
  return api.util.updateQueryData(MESSAGES_ENDPOINT, arg, ({pages}) => {
    const newIds = newItems.map(item => item.id);
    for (const page of pages) {
      page.items = page.items.filter(item => !newIds.includes(item.id));
    }
    pages[0].items.unshift(...newItems);
  });
}

function deliverMessage(message) {
  return async (dispatch, getState) => {
    const {conversationId, input: messageInput} = message;
    const token = selectSessionToken(getState());
    const {data, error} = await dispatch(
      api.endpoints.sendMessage.initiate(
        {conversationId, messageInput},
        {track: false},
      ),
    );
    if (token !== selectSessionToken(getState())) {
      return;
    }
    if (data) {
      dispatch(cacheMessages(message, data));
      dispatch(messageDelivered(message));
    } else if (getErrorCode(error) !== 'FETCH_ERROR') {
      dispatch(deliveryFailed(conversationId));
    }
  };
}

/** Sends queued messages one at a time. The server ignores a repeat of a message's id. */
export function flushMessageQueue() {
  return async (dispatch, getState) => {
    let message = selectSendableMessage(getState());
    while (message) {
      await dispatch(deliverMessage(message));
      message = selectSendableMessage(getState());
    }
  };
}
