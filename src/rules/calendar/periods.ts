import {addDays, dayInMonth, monthNumberOf, weekdayOf} from './days';

export type PeriodUnit = 'week' | 'month';

export interface Period {
  unit: PeriodUnit;
  firstDay: string;
  lastDay: string;
}

/** The week or month around a day. `weekStart` is 0 for Sunday. */
export function periodAround(
  dayKey: string,
  unit: PeriodUnit,
  weekStart: number,
): Period {
  const month = monthNumberOf(dayKey);
  const intoWeek = (weekdayOf(dayKey) - weekStart + 7) % 7;
  return unit === 'month'
    ? {unit, firstDay: dayInMonth(month, 1), lastDay: dayInMonth(month + 1, 0)}
    : {
        unit,
        firstDay: addDays(dayKey, -intoWeek),
        lastDay: addDays(dayKey, 6 - intoWeek),
      };
}

export const isInPeriod = (period: Period, dayKey: string): boolean =>
  dayKey >= period.firstDay && dayKey <= period.lastDay;

/** The day that stays on show when the grid switches between week and month: a month's first, or a week's middle one. */
export const openingDayOf = ({unit, firstDay}: Period): string =>
  unit === 'week' ? addDays(firstDay, 3) : firstDay;

/** The nearest day of the period before or after; null when that lies past `latestDay`. */
export function dayBeyond(
  period: Period,
  by: 1 | -1,
  latestDay: string,
): string | null {
  const next = addDays(by > 0 ? period.lastDay : period.firstDay, by);
  return isInPeriod(period, next) || (by > 0 && next > latestDay) ? null : next;
}
