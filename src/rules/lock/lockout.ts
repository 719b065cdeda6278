const FREE_ATTEMPTS = 5;
const FIRST_PAUSE = 30_000;
const LONGEST_PAUSE = 900_000;
const LONGEST_ABSENCE = 60_000;

/** Where an attempt can't be stored, a restart would end any pause, so each answer waits instead. */
export const UNSTORED_ATTEMPT_WAIT = 10_000;

/** The wall clock can be set; the monotonic one stops while the phone sleeps. */
export interface Clocks {
  wall: number;
  monotonic: number;
}

export const pauseAfter = (failedAttempts: number): number =>
  failedAttempts < FREE_ATTEMPTS
    ? 0
    : Math.min(
        LONGEST_PAUSE,
        FIRST_PAUSE * 2 ** (failedAttempts - FREE_ATTEMPTS),
      );

/**
 * What is left of a pause. It never exceeds what was left at the last check,
 * so setting the clock back doesn't lengthen it.
 */
export const pauseLeft = (
  deadline: number,
  failedAttempts: number,
  now: number,
  lastCheck: number,
): number =>
  Math.max(
    0,
    Math.min(deadline - Math.max(now, lastCheck), pauseAfter(failedAttempts)),
  );

export const wasAwayTooLong = (left: Clocks, back: Clocks): boolean =>
  back.wall < left.wall ||
  back.wall - left.wall > LONGEST_ABSENCE ||
  back.monotonic - left.monotonic > LONGEST_ABSENCE;
