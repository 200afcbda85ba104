import {isAnyOf} from '@reduxjs/toolkit';

import {baseApi} from '../api/baseApi';
import {
  selectSessionToken,
  sessionExpired,
  sessionStarted,
  signedOut,
} from './sessionSlice';

const isSessionChange = isAnyOf(sessionExpired, sessionStarted, signedOut);

/** Clears the cache when a session ends or is replaced. */
export const sessionMiddleware = store => next => action => {
  const hadSession = selectSessionToken(store.getState()) !== null;
  const result = next(action);
  if (hadSession && isSessionChange(action)) {
    store.dispatch(baseApi.util.resetApiState());
  }
  return result;
};
