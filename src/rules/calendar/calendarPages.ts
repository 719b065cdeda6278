import {addDays, dayInMonth, monthNumberOf, weekdayOf} from './days';

export type PageUnit = 'week' | 'month';

export interface CalendarPage {
  unit: PageUnit;
  firstDay: string;
  lastDay: string;
}

/** The week or month around a day. `weekStart` is 0 for Sunday. */
export function pageAround(
  dayKey: string,
  unit: PageUnit,
  weekStart: number,
): CalendarPage {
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

export const isOnPage = (page: CalendarPage, dayKey: string): boolean =>
  dayKey >= page.firstDay && dayKey <= page.lastDay;

/** The nearest day of the page before or after; null when that lies past `latestDay`. */
export function turnPage(
  page: CalendarPage,
  by: 1 | -1,
  latestDay: string,
): string | null {
  const next = addDays(by > 0 ? page.lastDay : page.firstDay, by);
  return isOnPage(page, next) || (by > 0 && next > latestDay) ? null : next;
}
