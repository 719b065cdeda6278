import {useRef} from 'react';
import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {stickerAt} from '../../rules/note/sticker';
import type {PlacedSticker} from '../../types/note';
import type {StickerEditing} from './useStickers';

/** In points. One distance starts a drag and ends a long press, so that no touch is both. */
const TREMBLE = 3;
/** In points: how far the first finger of a pinch may slip before the second lands. */
const SLIP = 12;

const NO_GRIP = {
  index: -1,
  selectedBefore: -1,
  x: 0,
  y: 0,
  travel: 0,
  isTwoFingered: false,
};

/** The whole sheet takes the gestures, since two fingers don't fit on a small sticker. */
export function useStickerGestures(
  stickers: PlacedSticker[],
  {selected, select, hold, release, remove}: StickerEditing,
  side: number,
): ReturnType<typeof useSimultaneousGestures> {
  const grip = useRef({...NO_GRIP});

  function moveBy(x: number, y: number): void {
    grip.current.travel += Math.hypot(x, y);
    if (grip.current.index >= 0) {
      hold({moveX: x / side, moveY: y / side});
    }
  }

  /** The first finger was not choosing a sticker after all, unless it has dragged one. */
  function beginPinch(): void {
    const {index, selectedBefore, travel} = grip.current;
    grip.current.isTwoFingered = true;
    if (selectedBefore >= 0 && selectedBefore !== index && travel < SLIP) {
      grip.current.index = -1;
      select(selectedBefore);
    }
  }

  const drag = usePanGesture({
    testID: 'sticker-drag',
    runOnJS: true,
    minDistance: TREMBLE,
    averageTouches: true,
    onBegin: ({x, y, numberOfPointers}) => {
      const index = stickerAt(stickers, x / side, y / side);
      grip.current = {...NO_GRIP, index, selectedBefore: selected, x, y};
      if (index >= 0) {
        select(index);
      }
      if (numberOfPointers > 1) {
        beginPinch();
      }
    },
    onTouchesDown: ({numberOfTouches}) => {
      if (numberOfTouches > 1 && !grip.current.isTwoFingered) {
        beginPinch();
      }
    },
    // Changes count from here, so the way that the finger has already come is made up.
    onActivate: ({x, y}) => {
      if (!grip.current.isTwoFingered) {
        moveBy(x - grip.current.x, y - grip.current.y);
      }
    },
    onUpdate: ({changeX, changeY}) => moveBy(changeX, changeY),
    onFinalize: () => {
      release();
      grip.current = {...NO_GRIP};
    },
  });
  const pinch = usePinchGesture({
    testID: 'sticker-pinch',
    runOnJS: true,
    onUpdate: ({scaleChange}) => hold({scaleBy: scaleChange}),
    onFinalize: release,
  });
  const turn = useRotationGesture({
    testID: 'sticker-turn',
    runOnJS: true,
    onUpdate: ({rotationChange}) =>
      hold({turnBy: (rotationChange * 180) / Math.PI}),
    onFinalize: release,
  });
  const longPress = useLongPressGesture({
    testID: 'sticker-long-press',
    runOnJS: true,
    minDuration: 600,
    maxDistance: TREMBLE,
    onActivate: ({x, y}) => {
      const index = stickerAt(stickers, x / side, y / side);
      if (
        index >= 0 &&
        !grip.current.isTwoFingered &&
        grip.current.travel === 0
      ) {
        grip.current.index = -1;
        remove(index);
      }
    },
  });
  return useSimultaneousGestures(drag, pinch, turn, longPress);
}
