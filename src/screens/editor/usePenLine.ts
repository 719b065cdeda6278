import {useCallback, useEffect, useMemo} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import type {PanGesture} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import type {LiveLine, Pen} from '../../components/sheet/SheetMarks';
import {MAX_POINTS, countPoints} from '../../rules/note/noteLimits';
import {extendLine, smoothPath} from '../../rules/note/stroke';
import {useDiaryDispatch} from '../../store/hooks';
import {noticeShown} from '../../store/slices/notice';
import {editDraft} from '../../store/thunks/draft';
import type {Point, Stroke} from '../../types/note';

/** Follows the finger on the UI thread, and hands each finished stroke to the draft. */
export function usePenLine(
  pen: Pen,
  drawing: Stroke[],
  side: number,
): {gesture: PanGesture; liveLine: LiveLine} {
  const dispatch = useDiaryDispatch();
  const points = useSharedValue<Point[]>([]);
  const isDown = useSharedValue(false);
  const path = useDerivedValue(() => smoothPath(points.value));
  const room = useMemo(() => MAX_POINTS - countPoints(drawing), [drawing]);

  const clearLine = useCallback(
    () =>
      scheduleOnUI(() => {
        'worklet';
        if (!isDown.value) {
          points.value = [];
        }
      }),
    [isDown, points],
  );
  // The line stays up until the draft's ink has it, or it would blink.
  useEffect(clearLine, [drawing, clearLine]);

  const finish = useCallback(
    (line: Point[]) => {
      const isAdded =
        line.length > 0 &&
        dispatch(
          editDraft(sheet => ({
            drawing: [...sheet.drawing, {points: line, ...pen}],
          })),
        );
      if (!isAdded) {
        clearLine();
      }
      if (line.length >= room) {
        dispatch(noticeShown({text: 'limit.points'}));
      }
    },
    [dispatch, pen, room, clearLine],
  );

  const follow = ({x, y}: {x: number; y: number}): void => {
    'worklet';
    points.modify(line => {
      extendLine(line, x / side, y / side, room);
      return line;
    });
  };

  const gesture = usePanGesture({
    testID: 'pen',
    minDistance: 0,
    maxPointers: 1,
    onBegin: touch => {
      'worklet';
      isDown.value = true;
      points.value = [];
      follow(touch);
    },
    onActivate: follow,
    onUpdate: follow,
    onFinalize: () => {
      'worklet';
      if (isDown.value) {
        isDown.value = false;
        scheduleOnRN(finish, points.value.slice());
      }
    },
  });

  return {gesture, liveLine: useMemo(() => ({pen, path}), [pen, path])};
}
