import {createSlice} from '@reduxjs/toolkit';

export const messageQueueSlice = createSlice({
  name: 'messageQueue',
  initialState: {messages: []},
  reducers: {},
});
