import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {SheetPlace} from '../../rules/jar/foldMotion';
import type {Note} from '../../types/note';

interface FoldState {
  /** A note that was just kept and has yet to fold into the jar. */
  arrival: Note | null;
  /** Where the editor's sheet was last measured. It has no size until the editor has been opened. */
  sheetPlace: SheetPlace;
}

const initialState: FoldState = {
  arrival: null,
  sheetPlace: {x: 0, y: 0, side: 0},
};

export const foldSlice = createSlice({
  name: 'fold',
  initialState,
  reducers: {
    sheetPlaced(state, {payload}: PayloadAction<SheetPlace>) {
      // Field by field, so that the same place is no change.
      Object.assign(state.sheetPlace, payload);
    },
    noteKept(state, {payload}: PayloadAction<Note>) {
      state.arrival = payload;
    },
    noteLanded(state) {
      state.arrival = null;
    },
  },
});

export const {sheetPlaced, noteKept, noteLanded} = foldSlice.actions;
