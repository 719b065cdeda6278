import {monthOf, startOfDay} from './dates';

// Plain UTC arithmetic: the date libraries take the years 0 to 99 for 1900 to 1999.
const DAY_LENGTH = 86_400_000;

export const FIRST_DAY = '0000-01-01';
export const LAST_DAY = '9999-12-31';

const keyAt = (at: number): string =>
  at < startOfDay(FIRST_DAY)
    ? FIRST_DAY
    : at > startOfDay(LAST_DAY)
    ? LAST_DAY
    : new Date(at).toISOString().slice(0, 10);

export const yearOf = (dayKey: string): number => Number(dayKey.slice(0, 4));

const dayOfMonth = (dayKey: string): number => Number(dayKey.slice(8));

/** 0 is Sunday. */
export const weekdayOf = (dayKey: string): number =>
  new Date(startOfDay(dayKey)).getUTCDay();

/** Stops at the first and last day that a day key can name. */
export const addDays = (dayKey: string, days: number): string =>
  keyAt(startOfDay(dayKey) + days * DAY_LENGTH);

export const daysBetween = (from: string, to: string): number =>
  (startOfDay(to) - startOfDay(from)) / DAY_LENGTH;

/** Counted from January of the year 0. */
export const monthNumberOf = (dayKey: string): number =>
  yearOf(dayKey) * 12 + Number(dayKey.slice(5, 7)) - 1;

/** Day 0 is the last of the month before. */
export const dayInMonth = (monthNumber: number, day: number): string =>
  keyAt(new Date(0).setUTCFullYear(0, monthNumber, day));

export const daysOfMonth = (dayKey: string): string[] =>
  Array.from(
    {length: dayOfMonth(dayInMonth(monthNumberOf(dayKey) + 1, 0))},
    (_, day) => `${monthOf(dayKey)}-${String(day + 1).padStart(2, '0')}`,
  );

/** Whole days, months or years, rounded down. */
export function ageOf(
  dayKey: string,
  today: string,
): {unit: 'day' | 'month' | 'year'; count: number} {
  const months =
    monthNumberOf(today) -
    monthNumberOf(dayKey) -
    Number(dayOfMonth(today) < dayOfMonth(dayKey));
  if (months < 1) {
    return {unit: 'day', count: daysBetween(dayKey, today)};
  }
  return months < 12
    ? {unit: 'month', count: months}
    : {unit: 'year', count: Math.floor(months / 12)};
}
