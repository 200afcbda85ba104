import {useCallback, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {flattenPages, useListMessagesPagesQuery} from '../../api';
import {
  deliveryRetried,
  messageDiscarded,
  messageQueued,
  selectConversationQueue,
} from '../../store/messageQueueSlice';
import {createUuid} from '../../utils/createUuid';

/** A turn is a user's message and its answer, if any. The newest comes first. */
function buildTurns(storedMessages, queue) {
  const queuedTurns = queue.map(({input, state}) => ({
    id: input.id,
    text: input.text,
    state,
    isStored: false,
  }));
  const storedTurns = storedMessages.flatMap(
    ({id, role, text, state}, index) => {
      if (role !== 'user' || queuedTurns.some(turn => turn.id === id)) {
        return [];
      }
      const answer = state === 'sent' ? storedMessages[index - 1] : undefined;
      return [{id, text, state, isStored: true, answer}];
    },
  );
  return [...queuedTurns.reverse(), ...storedTurns];
}

/** Without a `conversationId`, the first message starts a conversation and reports its id. */
export function useConversation(conversationId, onChangeId) {
  const dispatch = useDispatch();
  const queue = useSelector(state =>
    selectConversationQueue(state, conversationId),
  );
  const isConversationNew =
    !conversationId || queue.some(message => message.isConversationNew);
  const query = useListMessagesPagesQuery(
    {conversationId},
    {skip: isConversationNew},
  );
  const turns = useMemo(
    () => buildTurns(flattenPages(query.currentData), queue),
    [query.currentData, queue],
  );

  const sendMessage = useCallback(
    fields => {
      const id = conversationId ?? createUuid();
      const input = {id: createUuid(), ...fields};
      dispatch(messageQueued({conversationId: id, isConversationNew, input}));
      onChangeId(id);
    },
    [conversationId, dispatch, isConversationNew, onChangeId],
  );

  function retryTurn({id, text, isStored}) {
    if (isStored) {
      sendMessage({id, text});
    } else {
      dispatch(deliveryRetried(conversationId));
    }
  }

  function discardTurn({id}) {
    if (isConversationNew && queue.length === 1) {
      onChangeId(null);
    }
    dispatch(messageDiscarded(id));
  }

  return {query, turns, sendMessage, retryTurn, discardTurn};
}
