import {
  GestureStateManager,
  useManualGesture,
} from 'react-native-gesture-handler';
import type {
  GestureTouchEvent,
  ManualGesture,
} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';
import {
  landTouch,
  liftTouch,
  lineOf,
  moveTouch,
} from '../../rules/note/penTouches';
import type {Contacts, SheetTouch} from '../../rules/note/penTouches';
import type {Point} from '../../types/note';

interface PenGestureOptions {
  liveContacts: SharedValue<Contacts>;
  side: number;
  /** How many more points the note holds. */
  room: number;
  /** A worklet. */
  onLift(line: Point[]): void;
}

/** Follows each touch on the UI thread. A pan would merge the finger with a palm. */
export function usePenGesture({
  liveContacts,
  side,
  room,
  onLift,
}: PenGestureOptions): ManualGesture {
  const forEachTouch = (
    {changedTouches}: GestureTouchEvent,
    follow: (contacts: Contacts, touch: SheetTouch) => void,
  ): void => {
    'worklet';
    liveContacts.modify(contacts => {
      changedTouches.forEach(({id, x, y}) =>
        follow(contacts, {id, x: x / side, y: y / side}),
      );
      return contacts;
    });
  };

  /** A line that the system cuts short is kept as far as it came. */
  const letGo = (): void => {
    'worklet';
    const line = lineOf(liveContacts.value);
    liveContacts.value = [];
    if (line) {
      onLift(line);
    }
  };

  return useManualGesture({
    testID: 'pen',
    onTouchesDown: event => {
      'worklet';
      if (event.numberOfTouches === event.changedTouches.length) {
        letGo();
        GestureStateManager.activate(event.handlerTag);
      }
      forEachTouch(event, (contacts, touch) =>
        landTouch(contacts, touch, room, Date.now()),
      );
    },
    onTouchesMove: event => {
      'worklet';
      forEachTouch(event, (contacts, touch) =>
        moveTouch(contacts, touch, room),
      );
    },
    onTouchesUp: event => {
      'worklet';
      forEachTouch(event, (contacts, touch) => {
        const line = liftTouch(contacts, touch, room, Date.now());
        if (line) {
          onLift(line);
        }
      });
      if (event.numberOfTouches === 0) {
        GestureStateManager.deactivate(event.handlerTag);
      }
    },
    onTouchesCancel: letGo,
  });
}
