import {useEffect} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {FOLD_DURATION} from '../../rules/jar/foldMotion';
import {useDiaryDispatch} from '../../store/hooks';
import {noteLanded} from '../../store/slices/fold';

/** The jar's return can stall the screen. The fold then waits, rather than pass unseen. */
const LONGEST_FRAME = 50;
/** A rehearsal needs only a frame or two of each part of the fold. */
const REHEARSED_FRAME = 100;

/** Runs `time` from 0 to the fold's end. After a real fold it reports that the note has landed. */
export function useFoldClock(
  time: SharedValue<number>,
  mode: 'still' | 'rehearsing' | 'folding',
): void {
  const dispatch = useDiaryDispatch();
  const frame = useSharedValue(0);

  useEffect(() => {
    const land = (): unknown => dispatch(noteLanded());
    scheduleOnUI(() => {
      'worklet';
      let last: number | undefined;
      const onFrame = (now: number): void => {
        const passed = Math.min(now - (last ?? now), LONGEST_FRAME);
        last = now;
        time.value += mode === 'folding' ? passed : REHEARSED_FRAME;
        if (time.value < FOLD_DURATION) {
          frame.value = requestAnimationFrame(onFrame);
        } else if (mode === 'folding') {
          scheduleOnRN(land);
        }
      };
      time.value = 0;
      if (mode !== 'still') {
        frame.value = requestAnimationFrame(onFrame);
      }
    });
    return () =>
      scheduleOnUI(() => {
        'worklet';
        cancelAnimationFrame(frame.value);
      });
  }, [time, frame, mode, dispatch]);
}
