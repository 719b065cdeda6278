import fc from 'fast-check';
import {pauseAfter, pauseLeft, wasAwayTooLong} from './lockout';

test('pauses start at the fifth failure and double up to 15 minutes', () => {
  expect(
    [1, 4, 5, 6, 7, 8, 9, 10, 11, 5000].map(
      failures => pauseAfter(failures) / 1000,
    ),
  ).toEqual([0, 0, 30, 60, 120, 240, 480, 900, 900, 900]);
});

test('no setting of the clock lengthens a pause', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 5, max: 12}),
      fc.nat(30_000),
      fc.integer(),
      (failures, waited, now) => {
        const deadline = pauseAfter(failures);
        expect(pauseLeft(deadline, failures, now, waited)).toBeLessThanOrEqual(
          deadline - waited,
        );
      },
    ),
  );
});

test.each([
  [60_000, 60_000, false],
  [60_001, 0, true],
  [1000, 60_001, true],
  [-1, 1000, true],
])(
  'away for %i ms by the wall and %i ms by the monotonic clock locks: %s',
  (wall, monotonic, locks) => {
    expect(wasAwayTooLong({wall: 0, monotonic: 0}, {wall, monotonic})).toBe(
      locks,
    );
  },
);
