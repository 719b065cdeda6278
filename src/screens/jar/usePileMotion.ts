import {useEffect, useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {advancePile, isResting} from '../../rules/jar/pile';
import type {Pile} from '../../rules/jar/pile';
import {STEP_SECONDS} from '../../rules/jar/pileSolver';

export interface PileMotion {
  pile: SharedValue<Pile>;
  /** A worklet, to call after disturbing the pile. It asks for frames only until the pile rests. */
  run(): void;
}

export function usePileMotion(lay: () => Pile): PileMotion {
  const pile = useSharedValue(lay);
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
      let last: number | undefined;
      const onFrame = (now: number): void => {
        advancePile(
          pile.value,
          last === undefined ? STEP_SECONDS : (now - last) / 1000,
        );
        last = now;
        pile.modify();
        isRunning.value = isMounted.value && !isResting(pile.value);
        if (isRunning.value) {
          requestAnimationFrame(onFrame);
        }
      };
      requestAnimationFrame(onFrame);
    }
    return {pile, run};
  }, [pile, isRunning, isMounted]);
}
