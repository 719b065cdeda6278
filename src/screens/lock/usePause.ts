import {useLayoutEffect, useState} from 'react';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {checkPause} from '../../store/thunks/lock';

const TICK = 250;

/** The seconds left of the lock's pause, counting down. */
export function usePause(): number {
  const dispatch = useDiaryDispatch();
  const isPaused = useDiarySelector(
    state => state.settings.lockoutUntil !== null,
  );
  const [seconds, setSeconds] = useState(0);

  useLayoutEffect(() => {
    if (!isPaused) {
      return;
    }
    let lastCheck = 0;
    function check(): void {
      setSeconds(Math.ceil(dispatch(checkPause(lastCheck)) / 1000));
      lastCheck = Date.now();
    }
    check();
    const timer = setInterval(check, TICK);
    return () => clearInterval(timer);
  }, [isPaused, dispatch]);

  return isPaused ? seconds : 0;
}
