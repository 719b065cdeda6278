import {useNavigation} from '@react-navigation/native';
import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useEffect, useMemo} from 'react';
import type {HomeTabRoutes} from '../../navigation/types';
import {
  dayBeyond,
  isInPeriod,
  periodAround,
} from '../../rules/calendar/periods';
import type {Period} from '../../rules/calendar/periods';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {showPeriod, showToday} from '../../store/thunks/calendar';

export interface PeriodOnShow {
  /** Today, or the day of a note that lies beyond it. */
  latestDay: string;
  /** The day round which the period lies. */
  shown: string;
  period: Period;
  hasToday: boolean;
  /** Each of these two is absent where there is nowhere to go. */
  onPrevious?(): void;
  onNext?(): void;
}

/** The period on show, and the ways to another. */
export function usePeriod(today: string, weekStart: number): PeriodOnShow {
  const dispatch = useDiaryDispatch();
  const tabs = useNavigation<BottomTabNavigationProp<HomeTabRoutes>>();
  const lastNoteDay = useDiarySelector(
    state => state.index.tally.span?.lastDay ?? '',
  );
  const latestDay = lastNoteDay > today ? lastNoteDay : today;
  const unit = useDiarySelector(state => state.calendar.unit);
  const shown = useDiarySelector(state => state.calendar.shown) ?? today;
  const period = useMemo(
    () => periodAround(shown, unit, weekStart),
    [shown, unit, weekStart],
  );

  useEffect(
    () =>
      tabs.addListener('tabPress', () => {
        if (tabs.isFocused()) {
          dispatch(showToday());
        }
      }),
    [tabs, dispatch],
  );

  function turn(by: 1 | -1): (() => void) | undefined {
    const next = dayBeyond(period, by, latestDay);
    return next ? () => dispatch(showPeriod(next, unit)) : undefined;
  }

  return {
    latestDay,
    shown,
    period,
    onPrevious: turn(-1),
    onNext: turn(1),
    hasToday: isInPeriod(period, today),
  };
}
