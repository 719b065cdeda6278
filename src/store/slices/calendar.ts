import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {PeriodUnit} from '../../rules/calendar/periods';
import type {IndexEntry} from '../../types/diary';

export interface CalendarState {
  unit: PeriodUnit;
  /** Any day of the period on show. Null is today. */
  shown: string | null;
  /** The day with the ring. Null is today. */
  chosen: string | null;
  /** Each new one scrolls the wall once: to this note, or else to the grid. */
  wallGoal: {note?: IndexEntry};
}

const initialState: CalendarState = {
  unit: 'week',
  shown: null,
  chosen: null,
  wallGoal: {},
};

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    calendarMoved(state, {payload}: PayloadAction<Partial<CalendarState>>) {
      Object.assign(state, payload);
    },
  },
});

export const {calendarMoved} = calendarSlice.actions;
