import {
  GestureStateManager,
  useManualGesture,
} from 'react-native-gesture-handler';
import type {
  GestureTouchEvent,
  ManualGesture,
} from 'react-native-gesture-handler';
import type {SheetTouch} from '../../types/touch';

/** Reports each touch by itself to a worklet. A pan or a pinch would merge a finger with a resting hand. */
export function useSheetTouches(
  testID: string,
  onTouch: (touch: SheetTouch) => void,
): ManualGesture {
  const report = (
    phase: SheetTouch['phase'],
    {changedTouches}: GestureTouchEvent,
  ): void => {
    'worklet';
    changedTouches.forEach(({id, x, y}) =>
      onTouch({phase, id, x, y, at: Date.now()}),
    );
  };

  return useManualGesture({
    testID,
    onTouchesDown: event => {
      'worklet';
      if (event.numberOfTouches === event.changedTouches.length) {
        // The end of earlier touches can go unreported.
        report('cancel', event);
        GestureStateManager.activate(event.handlerTag);
      }
      report('land', event);
    },
    onTouchesMove: event => {
      'worklet';
      report('move', event);
    },
    onTouchesUp: event => {
      'worklet';
      report('lift', event);
      if (event.numberOfTouches === 0) {
        GestureStateManager.deactivate(event.handlerTag);
      }
    },
    onTouchesCancel: event => {
      'worklet';
      report('cancel', event);
      // iOS leaves a cancelled manual gesture active, and other controls then take no taps.
      GestureStateManager.fail(event.handlerTag);
    },
  });
}
