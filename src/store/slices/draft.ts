import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {SCHEMA_VERSION} from '../../rules/note/note';
import type {Draft} from '../../types/note';

const initialState: Draft = {
  noteId: null,
  paperColor: 0,
  fontId: 0,
  text: '',
  drawing: [],
  stickers: [],
  foldSeed: 0,
  schemaVersion: SCHEMA_VERSION,
  updatedAt: '',
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftChanged(state, {payload}: PayloadAction<Partial<Draft>>) {
      Object.assign(state, payload);
    },
    draftClosed: () => initialState,
  },
});

export const {draftChanged, draftClosed} = draftSlice.actions;
