// Fingers on a view with gesture-handler's raw touch events, as its Android and iOS code sends them:
// local places, the lowest free id, and a lifted touch still listed but no longer counted.
import {act} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

const [DOWN, MOVE, UP, CANCEL] = [1, 2, 3, 4];

export function touchesOn(gestureTestId, side) {
  const down = new Map();
  let state = State.UNDETERMINED;
  global._setGestureStateSync = (_, next) => (state = next);

  function send(eventType, changedTouches, lifted = 0) {
    const {handlerTag, detectorCallbacks} = getByGestureTestId(gestureTestId);
    const allTouches = [...down.values()];
    const numberOfTouches = allTouches.length - lifted;
    act(() =>
      detectorCallbacks.jsEventHandler({
        handlerTag,
        state,
        eventType,
        changedTouches,
        allTouches,
        numberOfTouches,
      }),
    );
  }

  function put(eventType, id, [x, y]) {
    down.set(id, {id, x: x * side, y: y * side});
    send(eventType, [down.get(id)]);
  }

  return {
    /** Places are in sheet sides. */
    land(place) {
      const id = [0, 1, 2, 3, 4].find(each => !down.has(each));
      put(DOWN, id, place);
      return {
        move: (...places) => places.forEach(each => put(MOVE, id, each)),
        lift() {
          send(UP, [down.get(id)], 1);
          down.delete(id);
        },
      };
    },
    cancel() {
      send(CANCEL, [...down.values()]);
      down.clear();
    },
    /** A manual gesture holds every later touch on the screen until it is ended. */
    isHeld: () => state === State.ACTIVE,
  };
}
