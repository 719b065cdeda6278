import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {draftSchema} from '../../rules/note/schemas';
import type {Draft} from '../../types/note';

const initialState: Draft = v.parse(draftSchema, {});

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
