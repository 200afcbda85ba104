import {createSlice, isAnyOf} from '@reduxjs/toolkit';

import {api} from '../api';

/** After each of these, the user has a reason to expect a notification. */
const isPermissionTrigger = isAnyOf(
  api.endpoints.approveTask.matchFulfilled,
  api.endpoints.completeTasteTest.matchFulfilled,
  api.endpoints.createContractReminder.matchFulfilled,
  api.endpoints.watchPrice.matchFulfilled,
);

/**
 * Belongs to the phone, so it survives sign-out. `isGranted` is null until the first check.
 * `wasRequested` is stored because Android reports "not asked yet" as "denied".
 */
export const notificationPermissionSlice = createSlice({
  name: 'notificationPermission',
  initialState: {isGranted: null, isNeeded: false, wasRequested: false},
  reducers: {
    permissionChecked(state, {payload: isGranted}) {
      state.isGranted = isGranted;
    },
    permissionRequested(state) {
      state.wasRequested = true;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isPermissionTrigger, state => {
      state.isNeeded = true;
    }),
});

export const {permissionChecked, permissionRequested} =
  notificationPermissionSlice.actions;
export const selectNotificationPermission =
  notificationPermissionSlice.selectSlice;

/** `notifications` is the device's adapter. */
export function requestNotificationPermission(notifications) {
  return async dispatch => {
    dispatch(permissionRequested());
    dispatch(permissionChecked(await notifications.requestPermission()));
  };
}
