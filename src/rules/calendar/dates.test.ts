import fc from 'fast-check';
import {
  clockOf,
  dayKeyOf,
  instantOf,
  isRealDay,
  isTimestamp,
  localTimestamp,
  untilMidnight,
} from './dates';

test('a timestamp keeps the instant, and the day and clock of its offset', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 4e12}),
      fc.integer({min: -720, max: 840}),
      (at, offset) => {
        const timestamp = localTimestamp({at, offset});
        const face = new Date(at + offset * 60_000).toISOString();
        expect(instantOf(timestamp)).toBe(at);
        expect(dayKeyOf({at, offset})).toBe(face.slice(0, 10));
        expect(timestamp.slice(0, 10)).toBe(face.slice(0, 10));
        expect(clockOf(timestamp)).toBe(face.slice(11, 16));
        const midnight = at + untilMidnight({at, offset});
        expect(dayKeyOf({at: midnight - 1, offset})).toBe(face.slice(0, 10));
        expect(dayKeyOf({at: midnight, offset})).not.toBe(face.slice(0, 10));
      },
    ),
  );
});

test.each([
  ['2024-06-30T22:14:00+09:00', '2024-06-30T13:14:00Z'],
  ['2024-06-30 22:14:00+09:00', '2024-06-30T13:14:00Z'],
  ['2024-06-30T22:14-0330', '2024-07-01T01:44:00Z'],
  ['2024-06-30T22:14:05.123456Z', '2024-06-30T22:14:05.123Z'],
  ['2024-06-30T22:14:05', '2024-06-30T22:14:05Z'],
])('%s is %s', (timestamp, utc) => {
  expect(instantOf(timestamp)).toBe(Date.parse(utc));
  expect(isTimestamp(timestamp)).toBe(true);
});

test.each([
  'yesterday',
  '2024-06-30',
  '2024-02-30T10:00Z',
  '2024-06-30T24:10Z',
  '',
])('"%s" is no timestamp', text => {
  expect(instantOf(text)).toBeNaN();
  expect(isTimestamp(text)).toBe(false);
});

test('a day must be on the calendar', () => {
  const days = [
    '2024-02-29',
    '2023-02-29',
    '2024-13-01',
    '2024-00-10',
    '2024-04-31',
    '2024-04-00',
    '2024-4-1',
  ];
  expect(days.filter(isRealDay)).toEqual(['2024-02-29']);
});
