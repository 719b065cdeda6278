import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {IndexEntry} from '../../types/diary';
import {draftClosed} from './draft';

/**
 * The open draft's keeps that reported failure, and may have landed all the
 * same. Not stored: after a restart, one that landed is a note like any other.
 */
export const failedKeepsSlice = createSlice({
  name: 'failedKeeps',
  initialState: [] as IndexEntry[],
  reducers: {
    keepFailed(state, {payload}: PayloadAction<IndexEntry>) {
      state.push(payload);
    },
  },
  extraReducers: builder => builder.addCase(draftClosed, () => []),
});

export const {keepFailed} = failedKeepsSlice.actions;
