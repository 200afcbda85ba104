import {createSlice} from '@reduxjs/toolkit';

import {signedOut} from '../../src/store/sessionSlice';

/** The fields that an operator has edited and not yet submitted, by form. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {valuesByKey: {}},
  reducers: {
    draftChanged({valuesByKey}, {payload: {key, name, value}}) {
      valuesByKey[key] = {...valuesByKey[key], [name]: value};
    },
    draftCleared({valuesByKey}, {payload: key}) {
      delete valuesByKey[key];
    },
  },
  extraReducers(builder) {
    builder.addCase(signedOut, state => {
      state.valuesByKey = {};
    });
  },
  selectors: {selectDraft: (state, key) => state.valuesByKey[key]},
});

export const {draftChanged, draftCleared} = draftsSlice.actions;
export const {selectDraft} = draftsSlice.selectors;
