import {
  isInPeriod,
  openingDayOf,
  periodAround,
} from '../../rules/calendar/periods';
import type {Period, PeriodUnit} from '../../rules/calendar/periods';
import type {IndexEntry} from '../../types/diary';
import {calendarMoved} from '../slices/calendar';
import type {Thunk} from '../types';

const ON_TODAY = {shown: null, chosen: null};

const periodOnShow =
  (): Thunk<Period> =>
  (_dispatch, getState, {device}) => {
    const {calendar, index} = getState();
    const {weekStart} = device.readDateConventions();
    return periodAround(
      calendar.shown ?? index.today,
      calendar.unit,
      weekStart,
    );
  };

export const showToday = (): Thunk => dispatch => {
  dispatch(calendarMoved({...ON_TODAY, wallGoal: {}}));
};

/** Brings the grid back on the week or month round a day. */
export const showPeriod =
  (dayKey: string, unit: PeriodUnit): Thunk =>
  (dispatch, getState, {device}) => {
    const {weekStart} = device.readDateConventions();
    const period = periodAround(dayKey, unit, weekStart);
    const position = isInPeriod(period, getState().index.today)
      ? ON_TODAY
      : {shown: openingDayOf(period)};
    dispatch(calendarMoved({...position, unit, wallGoal: {}}));
  };

/** To be called before today changes: a calendar that shows today moves on with it. */
export const followToday = (): Thunk => (dispatch, getState) => {
  const {calendar, index} = getState();
  if (calendar.shown && isInPeriod(dispatch(periodOnShow()), index.today)) {
    dispatch(calendarMoved(ON_TODAY));
  }
};

/** After reading on from a day of the grid, the grid shows the day reached. */
export const returnToGrid =
  (dayKey: string): Thunk =>
  dispatch => {
    dispatch(calendarMoved({shown: dayKey, chosen: dayKey, wallGoal: {}}));
  };

/** After reading on from a note of the wall, the wall shows the note reached. It holds none later than the grid. */
export const returnToWall =
  (note: IndexEntry): Thunk =>
  dispatch => {
    const {dayKey} = note;
    const isLater = dayKey > dispatch(periodOnShow()).lastDay;
    const position = isLater && {shown: dayKey, chosen: dayKey};
    dispatch(calendarMoved({...position, wallGoal: {note}}));
  };
