import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {tallyOf} from '../../rules/calendar/dayIndex';
import type {Overview} from '../../types/diary';
import type {Note} from '../../types/note';

interface DiaryState extends Overview {
  today: string;
  /** Goes up whenever the notes may have changed, so that screens read them again. */
  revision: number;
  /** A note that was just kept and has yet to fold into the jar. */
  arrival: Note | null;
}

const initialState: DiaryState = {
  today: '',
  tally: tallyOf([]),
  newest: [],
  todayCount: 0,
  revision: 0,
  arrival: null,
};

export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    diaryRead: (
      state,
      {payload}: PayloadAction<Omit<DiaryState, 'revision'>>,
    ) => ({
      ...payload,
      revision: state.revision + 1,
    }),
    noteLanded(state) {
      state.arrival = null;
    },
  },
});

export const {diaryRead, noteLanded} = diarySlice.actions;
