import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {tallyOf} from '../../rules/calendar/dayIndex';
import type {SheetPlace} from '../../rules/jar/foldMotion';
import type {Overview} from '../../types/diary';
import type {Note} from '../../types/note';

interface DiaryState extends Overview {
  today: string;
  /** Goes up whenever the notes may have changed, so that screens read them again. */
  revision: number;
  /** A note that was just kept and has yet to fold into the jar. */
  arrival: Note | null;
  /** Where the editor's sheet was last measured. It has no size until the editor has been opened. */
  sheetPlace: SheetPlace;
}

const initialState: DiaryState = {
  today: '',
  tally: tallyOf([]),
  newest: [],
  todayCount: 0,
  revision: 0,
  arrival: null,
  sheetPlace: {x: 0, y: 0, side: 0},
};

export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    diaryRead: (
      state,
      {payload}: PayloadAction<Omit<DiaryState, 'revision' | 'sheetPlace'>>,
    ) => ({
      ...payload,
      arrival: payload.arrival ?? state.arrival,
      sheetPlace: state.sheetPlace,
      revision: state.revision + 1,
    }),
    sheetPlaced(state, {payload}: PayloadAction<SheetPlace>) {
      // Field by field, so that the same place is no change.
      Object.assign(state.sheetPlace, payload);
    },
    noteLanded(state) {
      state.arrival = null;
    },
  },
});

export const {diaryRead, sheetPlaced, noteLanded} = diarySlice.actions;
