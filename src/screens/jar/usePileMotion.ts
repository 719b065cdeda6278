import {useEffect, useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {isResting, settledPile, stepPile} from '../../rules/jar/pile';
import type {Pile} from '../../rules/jar/pile';
import {STEP_SECONDS} from '../../rules/jar/pileSolver';

const STEP = STEP_SECONDS * 1000;
/** After a stall the pile slows down rather than make the next frame later still. */
const MOST_STEPS_A_FRAME = 3;

export interface PileMotion {
  pile: SharedValue<Pile>;
  /** A worklet, to call after disturbing the pile. It asks for frames only until the pile rests. */
  run(): void;
}

export function usePileMotion(): PileMotion {
  const pile = useSharedValue(() => settledPile([], 0));
  const isRunning = useSharedValue(false);
  const isMounted = useSharedValue(true);

  useEffect(() => {
    isMounted.value = true;
    return () => {
      isMounted.value = false;
    };
  }, [isMounted]);

  return useMemo(() => {
    function run(): void {
      'worklet';
      if (isRunning.value) {
        return;
      }
      isRunning.value = true;
      let simulated = -Infinity;
      const onFrame = (now: number): void => {
        simulated = Math.max(simulated, now - MOST_STEPS_A_FRAME * STEP);
        // Half a step of slack, so that jitter in frame times doesn't skip or double a step.
        for (; simulated + STEP / 2 < now; simulated += STEP) {
          stepPile(pile.value);
        }
        pile.modify();
        isRunning.value = isMounted.value && !isResting(pile.value);
        if (isRunning.value) {
          requestAnimationFrame(onFrame);
        }
      };
      requestAnimationFrame(now => {
        simulated = now - STEP;
        onFrame(now);
      });
    }
    return {pile, run};
  }, [pile, isRunning, isMounted]);
}
