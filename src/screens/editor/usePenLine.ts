import {useCallback, useMemo, useState} from 'react';
import type {ManualGesture} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import type {DerivedValue} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {MAX_POINTS, countPoints} from '../../rules/note/noteLimits';
import {followPen, linesOf} from '../../rules/note/penTouches';
import type {Contact} from '../../rules/note/penTouches';
import {smoothPath} from '../../rules/note/stroke';
import type {Pen} from '../../rules/note/stroke';
import {useDiaryDispatch} from '../../store/hooks';
import {noticeShown} from '../../store/slices/notice';
import {editDraft} from '../../store/thunks/draft';
import type {Point, Stroke} from '../../types/note';
import type {SheetTouch} from '../../types/touch';
import {useSheetTouches} from './useSheetTouches';

interface PenLine {
  gesture: ManualGesture;
  /** The line under the finger, and lifted ones that the ink image doesn't show yet. */
  path: DerivedValue<string>;
  /** To be called once the canvas has this render's ink. */
  onInkShown(): void;
}

/** Hands each finished line to the draft, and keeps it up until the draft's ink is on screen. */
export function usePenLine(pen: Pen, drawing: Stroke[], side: number): PenLine {
  const dispatch = useDiaryDispatch();
  const liveContacts = useSharedValue<Contact[]>([]);
  const lifted = useSharedValue<{serial: number; path: string}[]>([]);
  const lastLifted = useSharedValue(0);
  const [lastAnswered, setLastAnswered] = useState(0);
  const room = useMemo(() => MAX_POINTS - countPoints(drawing), [drawing]);

  const finish = useCallback(
    (points: Point[], serial: number) => {
      if (points.length > 0) {
        dispatch(
          editDraft(sheet => ({drawing: [...sheet.drawing, {points, ...pen}]})),
        );
      }
      setLastAnswered(serial);
      if (points.length >= room) {
        dispatch(noticeShown({text: 'limit.points'}));
      }
    },
    [dispatch, pen, room],
  );

  const onLift = (line: Point[]): void => {
    'worklet';
    const serial = lastLifted.value + 1;
    lastLifted.value = serial;
    lifted.value = [...lifted.value, {serial, path: smoothPath(line)}];
    scheduleOnRN(finish, line, serial);
  };

  const onTouch = (touch: SheetTouch): void => {
    'worklet';
    liveContacts.modify(contacts => {
      followPen(contacts, touch, {side, points: room}).forEach(onLift);
      return contacts;
    });
  };

  return {
    gesture: useSheetTouches('pen', onTouch),
    path: useDerivedValue(
      () =>
        lifted.value.map(({path}) => path).join('') +
        linesOf(liveContacts.value).map(smoothPath).join(''),
    ),
    onInkShown: useCallback(
      () =>
        scheduleOnUI(() => {
          'worklet';
          lifted.value = lifted.value.filter(
            ({serial}) => serial > lastAnswered,
          );
        }),
      [lifted, lastAnswered],
    ),
  };
}
