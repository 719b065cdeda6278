import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {diaryRead} from './diary';

/** Where the calendar stands. Null is today, and moves on with it at midnight. */
interface CalendarState {
  /** Any day of the week or month on show. */
  shown: string | null;
  chosen: string | null;
}

const initialState: CalendarState = {shown: null, chosen: null};

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    periodShown(state, {payload}: PayloadAction<string>) {
      state.shown = payload;
    },
    dayChosen: (_, {payload}: PayloadAction<string>) => ({
      shown: payload,
      chosen: payload,
    }),
    todayShown: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(diaryRead, (state, {payload}) =>
      payload.arrival ? initialState : state,
    ),
});

export const {periodShown, dayChosen, todayShown} = calendarSlice.actions;
