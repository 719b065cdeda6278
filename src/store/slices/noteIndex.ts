import {createAction} from '@reduxjs/toolkit';
import type {Reducer} from '@reduxjs/toolkit';
import {tallyOf} from '../../rules/calendar/dayIndex';
import type {Overview} from '../../types/diary';

const initialState: Overview = {
  today: '',
  tally: tallyOf([]),
  newest: [],
  todayCount: 0,
};

export const indexChanged = createAction<Overview>('index/changed');

/** A plain reducer: in a slice, Immer would walk every entry to freeze it. */
export const indexReducer: Reducer<Overview> = (state = initialState, action) =>
  indexChanged.match(action) ? action.payload : state;
