import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Appearance} from '../theme';

const initialState: {preference: Appearance} = {preference: 'system'};

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState,
  reducers: {
    appearanceChanged(state, action: PayloadAction<Appearance>) {
      state.preference = action.payload;
    },
  },
});

export const {appearanceChanged} = appearanceSlice.actions;
