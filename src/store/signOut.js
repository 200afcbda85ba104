import {selectApiUrl} from './configSlice';
import {selectSessionToken, signedOut} from './sessionSlice';

/**
 * Revokes the current session on the server. It bypasses RTK Query, which aborts
 * its requests when the cache is cleared. Offline, the session expires instead.
 */
export function revokeSession() {
  return (_dispatch, getState) =>
    Promise.allSettled([
      fetch(`${selectApiUrl(getState())}/auth/sign-out`, {
        method: 'POST',
        headers: {Authorization: `Bearer ${selectSessionToken(getState())}`},
      }),
    ]);
}

export function signOut() {
  return dispatch => {
    dispatch(revokeSession());
    dispatch(signedOut());
  };
}
