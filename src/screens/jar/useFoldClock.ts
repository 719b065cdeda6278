import {useCallback, useEffect} from 'react';
import {useFrameCallback} from 'react-native-reanimated';
import type {FrameInfo, SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {FOLD_DURATION} from '../../rules/jar/foldMotion';
import {useDiaryDispatch} from '../../store/hooks';
import {noteLanded} from '../../store/slices/diary';

/** The jar's return can stall the screen. The fold then waits, rather than pass unseen. */
const LONGEST_FRAME = 50;

/** Runs `time` from 0 to the fold's end, and then reports that the note has landed. */
export function useFoldClock(
  time: SharedValue<number>,
  isRunning: boolean,
): void {
  const dispatch = useDiaryDispatch();
  const land = useCallback(() => {
    dispatch(noteLanded());
  }, [dispatch]);
  const tick = useCallback(
    ({timeSincePreviousFrame}: FrameInfo) => {
      'worklet';
      if (time.value < FOLD_DURATION) {
        time.value += Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME);
        if (time.value >= FOLD_DURATION) {
          scheduleOnRN(land);
        }
      }
    },
    [time, land],
  );
  const frames = useFrameCallback(tick, false);

  useEffect(() => {
    time.value = 0;
    frames.setActive(isRunning);
  }, [time, frames, isRunning]);
}
