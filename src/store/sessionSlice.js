import {createSlice} from '@reduxjs/toolkit';

const initialState = {token: null, userId: null, hasExpired: false};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, {payload}) => ({
      token: payload.sessionToken,
      userId: payload.userId,
      hasExpired: false,
    }),
    sessionExpired: () => ({...initialState, hasExpired: true}),
    signedOut: () => initialState,
  },
  selectors: {
    selectSessionToken: state => state.token,
    selectUserId: state => state.userId,
    selectHasSessionExpired: state => state.hasExpired,
  },
});

export const {sessionExpired, sessionStarted, signedOut} = sessionSlice.actions;
export const {selectHasSessionExpired, selectSessionToken, selectUserId} =
  sessionSlice.selectors;
