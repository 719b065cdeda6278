import {useEffect, useMemo} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';

export interface LidMotion {
  /** From on the jar at 0 to clear of its mouth at 1. */
  aside: SharedValue<number>;
  /** From shut at 0 to ajar at 1. */
  lifted: SharedValue<number>;
  /** 1 under a finger. */
  pressed: SharedValue<number>;
}

const SWING = {duration: 520, easing: Easing.inOut(Easing.cubic)};

export function useLidMotion(isAside: boolean, isAjar: boolean): LidMotion {
  const aside = useSharedValue(0);
  const lifted = useSharedValue(0);
  const pressed = useSharedValue(0);

  useEffect(() => {
    aside.value = withTiming(Number(isAside), SWING);
  }, [isAside, aside]);

  useEffect(() => {
    lifted.value = withTiming(Number(isAjar), {duration: 180});
  }, [isAjar, lifted]);

  return useMemo(() => ({aside, lifted, pressed}), [aside, lifted, pressed]);
}
