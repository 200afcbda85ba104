import {createSelector, createSlice} from '@reduxjs/toolkit';

import {sessionStarted, signedOut} from './sessionSlice';

const initialState = {userId: null, messages: []};

function listConversationMessages({messages}, conversationId) {
  return messages.filter(message => message.conversationId === conversationId);
}

function requeueConversation(state, conversationId) {
  for (const message of listConversationMessages(state, conversationId)) {
    message.state = 'queued';
  }
}

function removeMessage(state, messageId) {
  state.messages = state.messages.filter(({input}) => input.id !== messageId);
}

/**
 * Chat messages that the server has not acknowledged, oldest first. Each is
 * `{conversationId, isConversationNew, input, state}`, where `input` is the request's body.
 */
export const messageQueueSlice = createSlice({
  name: 'messageQueue',
  initialState,
  reducers: {
    /** Also retries the conversation's failed messages, which would block this one. */
    messageQueued(state, {payload}) {
      removeMessage(state, payload.input.id);
      requeueConversation(state, payload.conversationId);
      state.messages.push({...payload, state: 'queued'});
    },
    messageDelivered(state, {payload: {conversationId, input}}) {
      removeMessage(state, input.id);
      for (const message of listConversationMessages(state, conversationId)) {
        message.isConversationNew = false;
      }
    },
    /** Later messages of the conversation fail too, so that none overtakes another. */
    deliveryFailed(state, {payload: conversationId}) {
      for (const message of listConversationMessages(state, conversationId)) {
        message.state = 'failed';
      }
    },
    deliveryRetried(state, {payload: conversationId}) {
      requeueConversation(state, conversationId);
    },
    messageDiscarded(state, {payload: messageId}) {
      removeMessage(state, messageId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(sessionStarted, (state, {payload: {userId}}) =>
        state.userId === userId ? state : {...initialState, userId},
      ),
  selectors: {
    selectUnsentMessages: state => state.messages,
    selectNextMessage: ({messages}) =>
      messages.find(message => message.state === 'queued'),
    selectConversationQueue: createSelector(
      [state => state, (_state, conversationId) => conversationId],
      listConversationMessages,
    ),
  },
});

export const {
  deliveryFailed,
  deliveryRetried,
  messageDelivered,
  messageDiscarded,
  messageQueued,
} = messageQueueSlice.actions;
export const {
  selectConversationQueue,
  selectNextMessage,
  selectUnsentMessages,
} = messageQueueSlice.selectors;
