import fc from 'fast-check';
import {isInPeriod, periodAround, dayBeyond} from './periods';
import {isRealDay} from './dates';
import {
  FIRST_DAY,
  LAST_DAY,
  addDays,
  ageOf,
  daysBetween,
  weekdayOf,
} from './days';

const anyDay = fc
  .oneof(fc.nat(40_000), fc.nat(daysBetween(FIRST_DAY, LAST_DAY)))
  .map(days => addDays(FIRST_DAY, days));

test.each([
  ['2026-03-30', '2026-03-31', 1, 'day'],
  ['2026-03-01', '2026-03-31', 30, 'day'],
  ['2026-01-31', '2026-02-28', 28, 'day'],
  ['2026-02-28', '2026-03-31', 1, 'month'],
  ['2025-04-30', '2026-03-31', 11, 'month'],
  ['2025-04-01', '2026-03-31', 11, 'month'],
  ['2025-03-31', '2026-03-31', 1, 'year'],
  ['2024-04-01', '2026-03-31', 1, 'year'],
  ['0024-05-01', '2026-03-31', 2001, 'year'],
])('from %s to %s is %i %s', (dayKey, today, count, unit) => {
  expect(ageOf(dayKey, today)).toEqual({count, unit});
});

test('periods hold their day and follow each other with no gap, in any year', () => {
  fc.assert(
    fc.property(
      anyDay,
      fc.constantFrom('week', 'month'),
      fc.nat(6),
      (dayKey, unit, weekStart) => {
        const period = periodAround(dayKey, unit, weekStart);
        expect([period.firstDay, period.lastDay].every(isRealDay)).toBe(true);
        expect(isInPeriod(period, dayKey)).toBe(true);
        fc.pre(period.lastDay < LAST_DAY);
        const next = periodAround(
          dayBeyond(period, 1, LAST_DAY),
          unit,
          weekStart,
        );
        expect(daysBetween(period.lastDay, next.firstDay)).toBe(1);
        expect(
          unit === 'week' ? weekdayOf(next.firstDay) : next.firstDay.slice(8),
        ).toBe(unit === 'week' ? weekStart : '01');
        expect(
          periodAround(dayBeyond(next, -1, LAST_DAY), unit, weekStart),
        ).toEqual(period);
      },
    ),
  );
});

test.each(['week', 'month'])(
  'no %s lies beyond the days that can be written',
  unit => {
    expect(
      dayBeyond(periodAround(FIRST_DAY, unit, 0), -1, LAST_DAY),
    ).toBeNull();
    expect(dayBeyond(periodAround(LAST_DAY, unit, 0), 1, LAST_DAY)).toBeNull();
  },
);
