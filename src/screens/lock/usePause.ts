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
    let lastLook = 0;
    function look(): void {
      setSeconds(Math.ceil(dispatch(checkPause(lastLook)) / 1000));
      lastLook = Date.now();
    }
    look();
    const timer = setInterval(look, TICK);
    return () => clearInterval(timer);
  }, [isPaused, dispatch]);

  return isPaused ? seconds : 0;
}
