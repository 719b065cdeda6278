import {useNavigation} from '@react-navigation/native';
import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useEffect, useMemo} from 'react';
import type {HomeTabRoutes} from '../../navigation/types';
import {
  isInPeriod,
  periodAround,
  dayBeyond,
} from '../../rules/calendar/periods';
import type {Period, PeriodUnit} from '../../rules/calendar/periods';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {periodShown, todayShown} from '../../store/slices/calendar';

export interface CalendarPlace {
  today: string;
  /** Today, or the day of a note that lies beyond it. */
  latestDay: string;
  shown: string;
  chosen: string | null;
  period: Period;
  /** Each of these three is absent where there is nowhere to go. */
  onPrevious?(): void;
  onNext?(): void;
  onToday?(): void;
}

/** The period on show, and the ways to another. */
export function useCalendarPlace(
  unit: PeriodUnit,
  weekStart: number,
): CalendarPlace {
  const dispatch = useDiaryDispatch();
  const tabs = useNavigation<BottomTabNavigationProp<HomeTabRoutes>>();
  const today = useDiarySelector(state => state.diary.today);
  const lastNoteDay = useDiarySelector(
    state => state.diary.tally.span?.lastDay ?? '',
  );
  const latestDay = lastNoteDay > today ? lastNoteDay : today;
  const shown = useDiarySelector(state => state.calendar.shown) ?? today;
  const chosen = useDiarySelector(state => state.calendar.chosen);
  const period = useMemo(
    () => periodAround(shown, unit, weekStart),
    [shown, unit, weekStart],
  );

  useEffect(
    () =>
      tabs.addListener('tabPress', () => {
        if (tabs.isFocused()) {
          dispatch(todayShown());
        }
      }),
    [tabs, dispatch],
  );

  function turn(by: 1 | -1): (() => void) | undefined {
    const next = dayBeyond(period, by, latestDay);
    if (next) {
      const isTodays = isInPeriod(periodAround(next, unit, weekStart), today);
      return () => dispatch(isTodays ? todayShown() : periodShown(next));
    }
  }

  return {
    today,
    latestDay,
    shown,
    chosen,
    period,
    onPrevious: turn(-1),
    onNext: turn(1),
    onToday: isInPeriod(period, today)
      ? undefined
      : () => dispatch(todayShown()),
  };
}
