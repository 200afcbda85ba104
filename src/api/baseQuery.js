import {fetchBaseQuery} from '@reduxjs/toolkit/query/react';

import {selectApiUrl} from '../store/configSlice';
import {reachabilityChanged} from '../store/connectivitySlice';
import {selectSessionToken, sessionExpired} from '../store/sessionSlice';

export const REQUEST_TIMEOUT_MS = 10_000;
const PROXY_ERROR_STATUSES = [502, 503, 504];

/** React Native's fetch discards the abort reason, by which RTK Query recognizes a timeout. */
function fetchWithAbortReason(request) {
  return fetch(request).catch(error => {
    throw request.signal.reason ?? error;
  });
}

/** Behind a proxy, an unreachable API yields an error status without an API error code. */
function normalizeProxyError(result) {
  const isProxyError =
    PROXY_ERROR_STATUSES.includes(result.meta?.response?.status) &&
    !result.error.data?.code;
  return isProxyError ? {...result, error: {status: 'FETCH_ERROR'}} : result;
}

/** Sends a request with the session's token, and reports reachability and 401s to the store. */
export async function baseQuery(request, queryApi, extraOptions) {
  const {dispatch, getState, signal} = queryApi;
  const token = selectSessionToken(getState());
  const sendRequest = fetchBaseQuery({
    baseUrl: selectApiUrl(getState()),
    timeout: REQUEST_TIMEOUT_MS,
    fetchFn: extraOptions?.fetchFn ?? fetchWithAbortReason,
    prepareHeaders(headers) {
      if (token) {
        headers.set('Authorization', `Bearer ${token}`);
      }
    },
  });

  const result = normalizeProxyError(
    await sendRequest(request, queryApi, extraOptions),
  );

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
