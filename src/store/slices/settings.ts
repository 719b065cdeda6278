import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS} from '../../rules/settings';
import type {Settings} from '../../types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;
