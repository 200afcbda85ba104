import {createSlice} from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {hasNetwork: true, isServerReachable: true},
  reducers: {
    networkChanged(state, {payload}) {
      state.hasNetwork = payload;
    },
    reachabilityChanged(state, {payload}) {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectHasNetwork: state => state.hasNetwork,
    selectIsOffline: state => !state.hasNetwork || !state.isServerReachable,
  },
});

export const {networkChanged, reachabilityChanged} = connectivitySlice.actions;
export const {selectHasNetwork, selectIsOffline} = connectivitySlice.selectors;
