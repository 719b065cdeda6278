import dayjs from 'dayjs';

const dayKeyOf = (day: dayjs.Dayjs): string => day.format('YYYY-MM-DD');

export type PageUnit = 'week' | 'month';

/** The first and last day of the week, from Sunday, or of the month around a day. */
export function pageAround(
  dayKey: string,
  unit: PageUnit,
): [firstDay: string, lastDay: string] {
  const day = dayjs(dayKey);
  return [dayKeyOf(day.startOf(unit)), dayKeyOf(day.endOf(unit))];
}

export const pageBefore = (
  dayKey: string,
  unit: PageUnit,
): ReturnType<typeof pageAround> =>
  pageAround(dayKeyOf(dayjs(dayKey).subtract(1, unit)), unit);

/** A day on the page before or after; null when that page starts after `lastDay`. */
export function turnPage(
  dayKey: string,
  unit: PageUnit,
  by: 1 | -1,
  lastDay: string,
): string | null {
  const next = dayKeyOf(dayjs(dayKey).add(by, unit));
  if (by > 0 && pageAround(next, unit)[0] > lastDay) {
    return null;
  }
  return next > lastDay ? lastDay : next;
}
