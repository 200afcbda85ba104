import {createSlice} from '@reduxjs/toolkit';

/** Read-only values that the entry point preloads. */
export const configSlice = createSlice({
  name: 'config',
  initialState: {apiUrl: null},
  reducers: {},
  selectors: {selectApiUrl: state => state.apiUrl},
});

export const {selectApiUrl} = configSlice.selectors;
