import {useCallback, useEffect, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import type {PanGesture} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {clamp} from '../../rules/numbers';

interface SwipeOptions {
  /** The slide to show, and the first and last that there are. */
  slide: number;
  first: number;
  last: number;
  width: number;
  onTurn(by: number): void;
}

const TURN = {duration: 240};
/** In points a second. */
const FLICK_SPEED = 300;
/** In widths: how far a slow drag must go, and how far one goes past either end. */
const TURNING_DRAG = 0.4;
const OVERSHOOT = 0.15;

/**
 * Keeps a row of slides' offset on `slide`. A swipe only asks for a turn, as an
 * arrow does, so however it ends the row comes to rest on the slide that it is given.
 */
export function useSwipe({slide, first, last, width, onTurn}: SwipeOptions): {
  gesture: PanGesture;
  offset: SharedValue<number>;
} {
  const offset = useSharedValue(0);
  const aim = useSharedValue(slide);
  const grabbedAt = useSharedValue(0);
  const [swipes, setSwipes] = useState(0);

  const glideTo = useCallback(
    (to: number) => {
      'worklet';
      aim.value = to;
      // From far away it comes in from the side, since the slides between aren't drawn.
      offset.value = clamp(offset.value, -(to + 1) * width, -(to - 1) * width);
      offset.value = withTiming(-to * width, TURN);
    },
    [aim, offset, width],
  );
  useEffect(() => scheduleOnUI(glideTo, slide), [glideTo, slide, swipes]);

  function endSwipe(by: number): void {
    onTurn(by);
    setSwipes(count => count + 1);
  }

  const gesture = usePanGesture({
    testID: 'note-swipe',
    activeOffsetX: [-10, 10],
    onActivate: () => {
      'worklet';
      grabbedAt.value = offset.value;
    },
    onUpdate: ({translationX}) => {
      'worklet';
      offset.value = clamp(
        grabbedAt.value + translationX,
        -Math.min(aim.value + 1, last + OVERSHOOT) * width,
        -Math.max(aim.value - 1, first - OVERSHOOT) * width,
      );
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      'worklet';
      const way = Math.sign(translationX);
      const turns =
        Math.abs(velocityX) > FLICK_SPEED
          ? Math.sign(velocityX) === way
          : Math.abs(translationX) > TURNING_DRAG * width;
      const by = turns && !canceled ? -way : 0;
      // It sets off at once, since drawing the next note takes the other thread a while.
      glideTo(clamp(aim.value + by, first, last));
      scheduleOnRN(endSwipe, by);
    },
  });

  return {gesture, offset};
}
