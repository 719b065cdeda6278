import {AppState} from 'react-native';
import {dayKeyOf, untilMidnight} from '../../rules/calendar/dates';
import {wasAwayTooLong} from '../../rules/lock/lockout';
import type {Clocks} from '../../rules/lock/lockout';
import {sessionChanged} from '../slices/session';
import type {Thunk} from '../types';
import {syncIndexOrShut} from './noteIndex';
import {trySaving} from './saving';

/** The date can also change with the time zone, so midnight isn't the only time to check. */
const LONGEST_WAIT = 60_000;

export const readClocks = (): Clocks => ({
  wall: Date.now(),
  monotonic: performance.now(),
});

const refreshOnNewDay =
  (): Thunk =>
  (dispatch, getState, {device}) => {
    const {session, index} = getState();
    if (
      session.phase === 'ready' &&
      index.today !== dayKeyOf(device.readClock())
    ) {
      dispatch(syncIndexOrShut());
    }
  };

/** Moves "today" on, until the returned function is called. */
export const watchDate =
  (): Thunk<() => void> =>
  (dispatch, _getState, {device}) => {
    let timer: ReturnType<typeof setTimeout>;
    function check(): void {
      dispatch(refreshOnNewDay());
      timer = setTimeout(
        check,
        Math.min(untilMidnight(device.readClock()), LONGEST_WAIT),
      );
    }
    check();
    return () => clearTimeout(timer);
  };

/** Saves on leaving and locks on a late return, until the returned function is called. */
export const watchPresence = (): Thunk<() => void> => (dispatch, getState) => {
  let left: Clocks | null = null;
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'background') {
      left ??= readClocks();
      dispatch(sessionChanged({inBackground: true}));
      dispatch(trySaving('draft'));
      dispatch(trySaving('settings'));
    } else if (left) {
      const {settings, session} = getState();
      const isLate =
        settings.lockType !== 'off' && wasAwayTooLong(left, readClocks());
      left = null;
      dispatch(
        sessionChanged({inBackground: false, locked: session.locked || isLate}),
      );
      dispatch(refreshOnNewDay());
    }
  });
  return () => subscription.remove();
};
