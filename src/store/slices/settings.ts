import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Settings} from '../../types/settings';

const initialState: Settings = {
  lockType: 'off',
  lockHash: '',
  lockSalt: '',
  biometricEnabled: false,
  failedAttempts: 0,
  lockoutUntil: null,
  language: 'system',
  lastRediscoveredIds: [],
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;
