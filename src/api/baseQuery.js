import {fetchBaseQuery} from '@reduxjs/toolkit/query/react';

import {selectApiUrl} from '../store/configSlice';
import {reachabilityChanged} from '../store/connectivitySlice';
import {selectSessionToken, sessionExpired} from '../store/sessionSlice';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Sends a request with the session's token, and reports reachability and 401s to the store. */
export async function baseQuery(request, queryApi, extraOptions) {
  const {dispatch, getState, signal} = queryApi;
  const token = selectSessionToken(getState());
  const sendRequest = fetchBaseQuery({
    baseUrl: selectApiUrl(getState()),
    timeout: REQUEST_TIMEOUT_MS,
    fetchFn: extraOptions?.fetchFn,
    prepareHeaders(headers) {
      if (token) {
        headers.set('Authorization', `Bearer ${token}`);
      }
    },
  });

  const result = await sendRequest(request, queryApi, extraOptions);

  const status = result.error?.status;
  if (status !== 'TIMEOUT_ERROR' && !signal.aborted) {
    dispatch(reachabilityChanged(status !== 'FETCH_ERROR'));
  }
  // A late 401 for an earlier session must not end the current one.
  if (status === 401 && token && token === selectSessionToken(getState())) {
    dispatch(sessionExpired());
  }
  return result;
}
