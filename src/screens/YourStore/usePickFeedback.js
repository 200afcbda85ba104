import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {api, getErrorMessage} from '../../api';
import {useToast} from '../../components/Toast';

function buildRequest(productId, feedback) {
  const {likeProduct, dislikeProduct, clearProductFeedback} = api.endpoints;
  if (feedback === 'dislike') {
    return dislikeProduct.initiate({productId, dislikeInput: {}});
  }
  const endpoint = feedback === 'like' ? likeProduct : clearProductFeedback;
  return endpoint.initiate({productId});
}

function buildCacheUpdate(pickId, feedback) {
  return api.util.updateQueryData('getStore', undefined, store => {
    const pick = store.picks.find(({id}) => id === pickId);
    if (pick) {
      pick.feedback = feedback;
    }
  });
}

/**
 * Returns `[feedback, saveFeedback]`. An unsaved value is local state, so it shows at once and
 * a refetch caused by another card cannot overwrite it.
 */
export function usePickFeedback(pick) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [unsavedFeedback, setUnsavedFeedback] = useState(null);
  const lastRequestRef = useRef(null);

  async function sendFeedback(feedback, previousRequest) {
    // Quick taps must reach the server in order.
    await previousRequest;
    const {error} = await dispatch(buildRequest(pick.product.id, feedback));
    if (error) {
      showToast({message: `That didn’t save. ${getErrorMessage(error)}`});
    } else {
      dispatch(buildCacheUpdate(pick.id, feedback));
    }
  }

  async function saveFeedback(feedback) {
    setUnsavedFeedback(feedback);
    const request = sendFeedback(feedback, lastRequestRef.current);
    lastRequestRef.current = request;
    await request;
    if (lastRequestRef.current === request) {
      setUnsavedFeedback(null);
    }
  }

  return [unsavedFeedback ?? pick.feedback, saveFeedback];
}
