import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Failure} from '../../types/failure';
import type {Draft} from '../../types/note';
import {draftClosed} from './draft';

interface SessionState {
  phase: 'loading' | 'openElsewhere' | 'ready';
  /** Why the diary can't be shown. */
  failure: Failure | null;
  /** Why the rest of the index hasn't loaded. The jar and Keep do without it. */
  indexFailure: Failure | null;
  /** False until they have been read. */
  hasSettings: boolean;
  locked: boolean;
  inBackground: boolean;
  keeping: boolean;
  /** A draft of which it can't be told whether it has been kept. */
  unconfirmed: Draft | null;
}

const initialState: SessionState = {
  phase: 'loading',
  failure: null,
  indexFailure: null,
  hasSettings: false,
  locked: true,
  inBackground: false,
  keeping: false,
  unconfirmed: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, {payload}: PayloadAction<Partial<SessionState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(draftClosed, state => {
      state.unconfirmed = null;
    }),
});

export const {sessionChanged} = sessionSlice.actions;
